import type { Role } from "@chalkline/common/schemas/records/projects";
import type { TestPhone } from "../testing/phone";
import type { TestTeam } from "../testing/projects";
import type { TestServer } from "../testing/server";

/** The state of one simulation run. */
export interface World {
  server: TestServer;
  team: TestTeam;
  phones: Record<Role, TestPhone>;
  removedRoles: Set<Role>;
  image: Buffer;
  /** Every title, body, caption and comment whose save succeeded; each is unique. */
  savedTexts: string[];
  savedPhotoIds: string[];
  deletedPhotoIds: Set<string>;
}
