import { isDeepStrictEqual } from "node:util";
import { isAttachable } from "@chalkline/common/library/templates";
import { deduplicateTags } from "@chalkline/common/rules/stageTags";
import type { LibraryItemInput } from "@chalkline/common/schemas/library";
import { getMediaId, getMediaUrl } from "@chalkline/common/schemas/media";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { findRecord, isAnyId, selectRecords } from "../../database/readRecords";
import { media } from "../../database/schema/media";
import { records } from "../../database/schema/records";
import type { RecordWriter } from "../../database/writeRecords";
import { requireProjectMedia } from "../../media/mediaRows";
import { HttpError } from "../errors";

export interface LibraryWriter extends RecordWriter {
  project: Project;
  now: string;
}

export const isInProjectLibrary = (
  item: LibraryItem,
  project: Project,
): boolean =>
  item.organizationId === project.organizationId &&
  (item.projectId === null || item.projectId === project.id);

const describeAttachment = async (
  { transaction, project }: LibraryWriter,
  fileUrl: string | null,
): Promise<Pick<LibraryItem, "fileUrl" | "file">> => {
  if (!fileUrl) return { fileUrl: null, file: null };
  const { id, fileName, mimeType, byteCount } = await requireProjectMedia(
    transaction,
    project,
    fileUrl,
    "attachment",
  );
  return {
    fileUrl: getMediaUrl(id),
    file: { name: fileName, mimeType, byteCount },
  };
};

/** Returns the record that results from applying `input` to `storedItem`. */
export const buildItem = async (
  writer: LibraryWriter,
  id: string,
  { scope, baseVersion: _baseVersion, ...fields }: LibraryItemInput,
  storedItem?: LibraryItem,
): Promise<LibraryItem> => {
  const { project, now } = writer;
  const item = {
    version: 0,
    updatedAt: now,
    code: null,
    edition: null,
    fileUrl: null,
    defaultSeverity: null,
    standardIds: [],
    ...storedItem,
    ...fields,
  };
  const isTemplate = item.kind === "template";
  return {
    ...item,
    ...(await describeAttachment(writer, item.fileUrl)),
    id,
    deletedAt: null,
    organizationId: project.organizationId,
    projectId: scope === "project" ? project.id : null,
    stageTags: deduplicateTags(item.stageTags),
    defaultSeverity: isTemplate ? item.defaultSeverity : null,
    standardIds: isTemplate
      ? [...new Set(item.standardIds)].filter((standardId) => standardId !== id)
      : [],
  };
};

const requireStandards = async (
  { transaction, project }: LibraryWriter,
  { standardIds }: LibraryItem,
): Promise<LibraryItem[]> => {
  const items = await selectRecords(
    transaction,
    "libraryItems",
    isAnyId(records.id, standardIds),
  );
  const standards = items.filter((item) => isInProjectLibrary(item, project));
  if (standards.length < standardIds.length)
    throw new HttpError(
      422,
      "invalid_reference",
      "standardIds names an item that is not in this project's library",
    );
  return standards;
};

/** Gives every project of the organization what a company-wide `item` refers to. */
const widenReferences = async (
  { transaction, storeRecords }: LibraryWriter,
  item: LibraryItem,
  standards: LibraryItem[],
): Promise<void> => {
  const projectStandards = standards.filter(
    ({ projectId }) => projectId !== null,
  );
  await storeRecords({
    libraryItems: projectStandards.map((standard) => ({
      ...standard,
      projectId: null,
    })),
  });
  const mediaIds = [item, ...projectStandards].flatMap(({ fileUrl }) =>
    fileUrl ? getMediaId(fileUrl) : [],
  );
  await transaction
    .update(media)
    .set({ projectId: null })
    .where(isAnyId(media.id, mediaIds));
};

/** Creates or replaces an item. Saving over a deleted item restores it. */
export const saveItem = async (
  writer: LibraryWriter,
  id: string,
  input: LibraryItemInput,
): Promise<LibraryItem> => {
  const storedItem = await findRecord(writer.transaction, "libraryItems", id);
  if (storedItem && !isInProjectLibrary(storedItem, writer.project))
    throw new HttpError(
      409,
      "id_in_use",
      `library item ${id} belongs to another project`,
    );

  const requestedItem = await buildItem(writer, id, input, storedItem);
  // The editors don't list a deleted standard, so sharing its template must not share it.
  const standards = (await requireStandards(writer, requestedItem)).filter(
    (standard) =>
      input.scope === "project" ||
      standard.projectId === null ||
      isAttachable(standard),
  );
  const item = {
    ...requestedItem,
    standardIds: requestedItem.standardIds.filter((standardId) =>
      standards.some((standard) => standard.id === standardId),
    ),
  };
  if (storedItem) {
    // A retry after a lost response has a stale baseVersion, but changes nothing.
    if (isDeepStrictEqual(item, storedItem)) return storedItem;
    const baseVersion = input.baseVersion ?? storedItem.version;
    if (baseVersion !== storedItem.version)
      throw new HttpError(
        409,
        "stale_version",
        `baseVersion ${baseVersion} is not the current version (${storedItem.version})`,
      );
    if (storedItem.projectId === null && item.projectId !== null)
      throw new HttpError(
        422,
        "scope_cannot_narrow",
        'scope cannot change from "organization" to "project"',
      );
  }

  if (item.projectId === null) await widenReferences(writer, item, standards);
  return writer.storeRecord("libraryItems", { ...item, updatedAt: writer.now });
};
