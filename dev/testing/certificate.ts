import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { generate } from "selfsigned";

const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

/** A self-signed certificate for localhost and 127.0.0.1, as PEM text and as files. */
export interface TestCertificate {
  cert: string;
  key: string;
  certFile: string;
  keyFile: string;
  deleteFiles: () => Promise<void>;
}

export const createTestCertificate = async (): Promise<TestCertificate> => {
  const { cert, private: key } = await generate(
    [{ name: "commonName", value: "localhost" }],
    {
      keyType: "ec",
      algorithm: "sha256",
      extensions: [
        { name: "basicConstraints", cA: true },
        {
          name: "subjectAltName",
          altNames: [
            { type: DNS_NAME_TYPE, value: "localhost" },
            { type: IP_ADDRESS_TYPE, ip: "127.0.0.1" },
          ],
        },
      ],
    },
  );
  const directory = await mkdtemp(path.join(tmpdir(), "chalkline-tls-"));
  const certFile = path.join(directory, "cert.pem");
  const keyFile = path.join(directory, "key.pem");
  await Promise.all([writeFile(certFile, cert), writeFile(keyFile, key)]);
  return {
    cert,
    key,
    certFile,
    keyFile,
    deleteFiles: () => rm(directory, { recursive: true, force: true }),
  };
};
