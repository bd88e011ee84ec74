// `npm run finish-restore`: run after restoring a backup, before starting the
// server. Clients then get `cursor_invalid`, and send again what the backup lacks.
import { connectDatabase } from "./database/connection";
import { rotateEpochs } from "./database/rotateEpochs";
import { createLogger } from "./logger";

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) {
  process.stderr.write("Set DATABASE_URL to the restored database.\n");
  process.exit(1);
}

const { database, pool } = await connectDatabase(
  DATABASE_URL,
  createLogger("warn"),
);
const organizationCount = await rotateEpochs(database);
await pool.end();
process.stdout.write(
  `Changed the epoch of ${organizationCount} organization(s). Start the server now.\n`,
);
