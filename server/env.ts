import { z } from "zod";

const environmentSchema = z
  .object({
    DATABASE_URL: z.string(),
    HOST: z.string().default("0.0.0.0"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    PUBLIC_URL: z.url({
      protocol: /^https$/,
      error: "Expected an https:// URL",
    }),
    MEDIA_DIRECTORY: z.string(),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "Expected an smtp:// or smtps:// URL",
    }),
    MAIL_FROM: z.string(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    /** A hop count (`true` is 1), or the proxies' addresses as Express reads them. */
    TRUST_PROXY: z
      .union([
        z.stringbool().transform(Number),
        z.coerce.number().int().min(0),
        z.string(),
      ])
      .default(0),
    EXPO_ACCESS_TOKEN: z.string().optional(),
  })
  .refine(
    (env) => Boolean(env.TLS_CERT_FILE) === Boolean(env.TLS_KEY_FILE),
    "Set TLS_CERT_FILE and TLS_KEY_FILE together",
  )
  .refine(
    (env) => Boolean(env.TLS_CERT_FILE) || Boolean(env.TRUST_PROXY),
    "Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that terminates TLS",
  );

/** Exits with a message that names each missing or invalid setting. */
export const readEnvironment = (): z.infer<typeof environmentSchema> => {
  const nonEmptyVariables = Object.entries(process.env).filter(
    ([, value]) => value,
  );
  const result = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyVariables),
  );
  if (result.success) return result.data;
  process.stderr.write(`Invalid settings:\n${z.prettifyError(result.error)}\n`);
  process.exit(1);
};
