import type { Project } from "@chalkline/common/schemas/records/projects";
import type { ActivityGuidance } from "@chalkline/common/schemas/records/schedule";
import { v5 as deriveUuid } from "uuid";
import { findRecord } from "../database/readRecords";
import type { RecordWriter } from "../database/writeRecords";
import { HttpError } from "../routes/errors";

/** Stores a manual link, or with `deletedAt` its removal. A pair always has the same id. */
export const storeGuidanceLink = async (
  { transaction, storeRecord }: RecordWriter,
  project: Project,
  link: Pick<ActivityGuidance, "activityId" | "libraryItemId" | "deletedAt">,
): Promise<ActivityGuidance> => {
  const { activityId, libraryItemId } = link;
  const activity = await findRecord(transaction, "activities", activityId);
  if (activity?.projectId !== project.id || activity.deletedAt)
    throw new HttpError(
      404,
      "not_found",
      `activity ${activityId} is not in this project`,
    );

  const item = await findRecord(transaction, "libraryItems", libraryItemId);
  const isInLibrary =
    item?.organizationId === project.organizationId &&
    (item.projectId ?? project.id) === project.id;
  if (!isInLibrary || item.deletedAt || item.kind === "template")
    throw new HttpError(
      422,
      "invalid_reference",
      `library item ${libraryItemId} is not a standard or reference of this project`,
    );

  return storeRecord("activityGuidance", {
    ...link,
    id: deriveUuid(libraryItemId, activityId),
    version: 0,
    projectId: project.id,
  });
};
