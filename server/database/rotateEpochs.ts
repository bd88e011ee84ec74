import { sql } from "drizzle-orm";
import type { Database } from "./connection";
import { organizations } from "./schema/records";

/** Invalidates every cursor that was issued so far, and returns the organization count. */
export const rotateEpochs = async (database: Database): Promise<number> => {
  const { rowCount } = await database
    .update(organizations)
    .set({ epoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
};
