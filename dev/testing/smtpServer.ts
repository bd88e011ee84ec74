import type { Socket } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";
import { startListening } from "../network/proxy";
import { createTestCertificate, type TestCertificate } from "./certificate";

type Command = "RCPT TO" | "DATA";

export interface ReceivedEmail extends ParsedMail {
  /** The envelope's addresses. */
  recipients: string[];
  /** On the clock of `performance.now()`. */
  acceptedAt: number;
}

/** A real SMTP server on loopback, with STARTTLS. */
export interface TestSmtpServer {
  /** For `startTestServer`: the address, and an environment that trusts `certificate`. */
  serverOptions: { smtpUrl: string; env: Record<string, string> };
  certificate: TestCertificate;
  /** Returns the accepted e-mails for `address`, oldest first. */
  getEmails: (address: string) => ReceivedEmail[];
  getRejectionCount: (address: string) => number;
  /** Answers `command` for `address` with `responseCode`, until `acceptAddress`. */
  rejectAddress: (
    address: string,
    responseCode: number,
    command?: Command,
  ) => void;
  acceptAddress: (address: string) => void;
  /** While unavailable, the server cuts every connection. */
  setAvailable: (isAvailable: boolean) => void;
  stop: () => Promise<void>;
}

export const startSmtpServer = async (): Promise<TestSmtpServer> => {
  const certificate = await createTestCertificate();
  const emails: ReceivedEmail[] = [];
  const rejectedAddresses: string[] = [];
  const rejections = new Map<
    string,
    { responseCode: number; command: Command }
  >();

  const takeRejection = (
    address: string,
    command: Command,
  ): Error | undefined => {
    const rejection = rejections.get(address);
    if (rejection?.command !== command) return undefined;
    rejectedAddresses.push(address);
    return Object.assign(new Error(`Rejected ${address}`), {
      responseCode: rejection.responseCode,
    });
  };

  const server = new SMTPServer({
    key: certificate.key,
    cert: certificate.cert,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, respond) => {
      respond(takeRejection(address, "RCPT TO"));
    },
    onData: (stream, { envelope }, respond) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((email) => {
        const rejection = takeRejection(recipients[0] ?? "", "DATA");
        if (!rejection)
          emails.push({ ...email, recipients, acceptedAt: performance.now() });
        respond(rejection);
      }, respond);
    },
  });
  // A test that kills the sender resets its connections.
  server.on("error", () => undefined);
  const sockets = new Set<Socket>();
  let acceptsConnections = true;
  server.server.on("connection", (socket: Socket) => {
    if (acceptsConnections) sockets.add(socket);
    else socket.destroy();
  });
  const port = await startListening(server.server);

  return {
    certificate,
    serverOptions: {
      smtpUrl: `smtp://127.0.0.1:${port}`,
      env: { NODE_EXTRA_CA_CERTS: certificate.certFile },
    },
    getEmails: (address) =>
      emails.filter(({ recipients }) => recipients.includes(address)),
    getRejectionCount: (address) =>
      rejectedAddresses.filter((rejected) => rejected === address).length,
    rejectAddress: (address, responseCode, command = "RCPT TO") => {
      rejections.set(address, { responseCode, command });
    },
    acceptAddress: (address) => {
      rejections.delete(address);
    },
    setAvailable: (isAvailable) => {
      acceptsConnections = isAvailable;
      if (!isAvailable) for (const socket of sockets) socket.destroy();
    },
    stop: async () => {
      await new Promise<void>((resolve) => {
        server.close(resolve);
      });
      await certificate.deleteFiles();
    },
  };
};
