import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import https from "node:https";
import net from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream";
import { createTemporaryDatabase } from "@chalkline/dev/database";
import { startListening } from "@chalkline/dev/network/proxy";
import { createHttpClient, requireSuccess } from "@chalkline/dev/testing/http";
import { createNote } from "@chalkline/dev/testing/notes";
import { createProject } from "@chalkline/dev/testing/projects";
import {
  START_ARGUMENTS,
  startReleaseServer,
} from "@chalkline/dev/testing/releaseServer";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { startSmtpServer } from "@chalkline/dev/testing/smtpServer";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { WebSocket } from "ws";

let smtp;
let database;
let databaseLink;
let settings;
let server;
let serverUrl;
let httpsAgent;

/** A TCP proxy in front of PostgreSQL; while it is down, the server sees what a restart shows it. */
const startDatabaseLink = async (databaseUrl) => {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const connections = new Set();
  const proxy = net.createServer((connection) => {
    connections.add(connection);
    pipeline(connection, net.connect(target), connection, () =>
      connection.destroy(),
    );
  });
  const port = await startListening(proxy);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    start: () => startListening(proxy, port),
    stop: () => {
      proxy.close();
      for (const connection of connections) connection.destroy();
    },
  };
};

const createHttpsClient = (token) => {
  const http = createHttpClient(serverUrl, token);
  http.defaults.httpsAgent = httpsAgent;
  return http;
};

const signIn = async () => {
  const email = createEmailAddress();
  await requireSuccess(createHttpsClient().post("/auth/code", { email }));
  const [code] = smtp.getEmails(email)[0].subject.match(/\d{6}/);
  const { token } = await requireSuccess(
    createHttpsClient().post("/auth/verify", { email, code }),
  );
  return { email, code, token, http: createHttpsClient(token) };
};

const getHealthStatus = async () =>
  (await createHttpsClient().get("/health")).status;

beforeAll(async () => {
  [smtp, database] = await Promise.all([
    startSmtpServer(),
    createTemporaryDatabase(),
  ]);
  databaseLink = await startDatabaseLink(database.url);
  httpsAgent = new https.Agent({ ca: smtp.certificate.cert });
  settings = {
    ...smtp.serverOptions.env,
    DATABASE_URL: databaseLink.url,
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://localhost",
    MEDIA_DIRECTORY: mkdtempSync(path.join(tmpdir(), "chalkline-media-")),
    SMTP_URL: smtp.serverOptions.smtpUrl,
    MAIL_FROM: "Chalkline <no-reply@example.com>",
  };
  server = await startReleaseServer({
    ...settings,
    TLS_CERT_FILE: smtp.certificate.certFile,
    TLS_KEY_FILE: smtp.certificate.keyFile,
  });
  serverUrl = `https://127.0.0.1:${server.port}`;
});

afterAll(async () => {
  server.child.kill("SIGKILL");
  databaseLink.stop();
  await Promise.all([smtp.stop(), database.drop()]);
  rmSync(settings.MEDIA_DIRECTORY, { recursive: true });
});

it("refuses to start with neither a certificate nor a proxy", () => {
  const { status, stderr } = spawnSync(process.execPath, START_ARGUMENTS, {
    env: settings,
    encoding: "utf8",
  });

  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining("TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY"),
  ]);
});

it("serves the web workspace over TLS, with HSTS and a content security policy", async () => {
  const { status, headers } = await createHttpsClient().get("/workspace/");

  expect(status).toBe(200);
  expect(headers["strict-transport-security"]).toMatch(/max-age=\d{8}/);
  expect(headers["content-security-policy"]).toContain("script-src 'self'");
});

it("renders a PDF in a worker of the build", async () => {
  const user = await signIn();
  const note = await createNote(user, (await createProject(user)).id, {
    severity: "urgent",
  });

  const { data } = await user.http.get(`/notes/${note.id}/pdf`);

  expect(data).toMatch(/^%PDF-/);
});

it("has none of the dev server's routes", async () => {
  const user = await signIn();

  expect((await user.http.get("/dev/emails")).status).toBe(404);
});

describe("after PostgreSQL was down", () => {
  let user;
  let project;
  let statusWhileDown;

  beforeAll(async () => {
    user = await signIn();
    project = await createProject(user);
    databaseLink.stop();
    statusWhileDown = await getHealthStatus();
    await user.http.get("/projects");
    await createHttpsClient().post("/auth/verify", {
      email: user.email,
      code: user.code,
    });
    await databaseLink.start();
    await waitUntil(async () => (await getHealthStatus()) === 200);
  });

  it("had reported 503 from /health", () => {
    expect(statusWhileDown).toBe(503);
  });

  it("runs jobs again", async () => {
    const email = createEmailAddress();

    await requireSuccess(
      user.http.post(`/projects/${project.id}/members`, {
        email,
        role: "inspector",
      }),
    );

    expect((await waitUntil(() => smtp.getEmails(email)[0])).subject).toContain(
      "Block A",
    );
  });

  it("sends socket events again", async () => {
    // The server closes its sockets once when it reconnects, so that clients pull what they missed.
    const frame = await waitUntil(async () => {
      const socket = new WebSocket(`${serverUrl}/ws`, {
        agent: httpsAgent,
        headers: { Authorization: `Bearer ${user.token}` },
      });
      await once(socket, "open");
      const outcome = Promise.race([
        once(socket, "message"),
        once(socket, "close").then(() => []),
      ]);
      await createNote(user, project.id);
      return (await outcome)[0];
    });

    expect(JSON.parse(frame).event).toBe("note:updated");
  });

  it("has logged the failures without the address, the code or the token", () => {
    expect(server.getLog()).toContain("Request failed");
    expect(server.getLog()).not.toMatch(
      new RegExp(`${user.email}|\\b${user.code}\\b|${user.token}`),
    );
  });
});

// Last, since it ends the server.
it("finishes a request in progress on SIGTERM, and exits with 0", async () => {
  const request = https.request(`${serverUrl}/auth/code`, {
    method: "POST",
    agent: httpsAgent,
    headers: { "Content-Type": "application/json", Expect: "100-continue" },
  });
  await once(request, "continue");
  const exit = once(server.child, "exit");

  server.child.kill("SIGTERM");
  await waitUntil(() =>
    getHealthStatus().then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(
    request.end(JSON.stringify({ email: createEmailAddress() })),
    "response",
  );

  expect([response.resume().statusCode, (await exit)[0]]).toEqual([204, 0]);
});
