import { randomUUID } from "node:crypto";
import type { LibraryItemInput } from "@chalkline/common/schemas/library";
import type { OperationInput } from "@chalkline/common/schemas/operations";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import type { AxiosResponse } from "axios";
import { requireSuccess } from "./http";
import { uploadMedia } from "./notes";
import type { TestUser } from "./serverControl";

type ItemFields = Partial<LibraryItemInput & { id: string }>;

/** Returns a record for tests that need no server. */
export const buildLibraryItem = (
  fields: Partial<LibraryItem> = {},
): LibraryItem => ({
  id: randomUUID(),
  version: 1,
  deletedAt: null,
  organizationId: randomUUID(),
  projectId: null,
  kind: "standard",
  title: "Concrete cover",
  code: null,
  edition: null,
  body: "",
  fileUrl: null,
  file: null,
  stageTags: [],
  defaultSeverity: null,
  standardIds: [],
  updatedAt: "2026-03-02T09:00:00.000Z",
  ...fields,
});

/** Sends one `PUT`, by default of a new standard of the project; resolves for every status. */
export const putLibraryItem = (
  user: TestUser,
  projectId: string,
  { id = randomUUID(), ...fields }: ItemFields = {},
): Promise<AxiosResponse<LibraryItem>> =>
  user.http.put(`/projects/${projectId}/library-items/${id}`, {
    scope: "project",
    kind: "standard",
    title: "Concrete cover",
    body: "",
    stageTags: [],
    ...fields,
  });

export const createLibraryItem = (
  manager: TestUser,
  projectId: string,
  fields?: ItemFields,
): Promise<LibraryItem> =>
  requireSuccess(putLibraryItem(manager, projectId, fields));

/** Returns the `fileUrl` of the uploaded file. */
export const uploadAttachment = async (
  manager: TestUser,
  projectId: string,
  file: Parameters<typeof uploadMedia>[2],
): Promise<string> => {
  const { url } = await requireSuccess(
    uploadMedia(manager, { projectId, kind: "attachment" }, file),
  );
  return url;
};

export const deleteLibraryItem = (
  user: TestUser,
  projectId: string,
  itemId: string,
): Promise<AxiosResponse> =>
  user.http.delete(`/projects/${projectId}/library-items/${itemId}`);

export const buildLinkSave = (
  noteId: string,
  libraryItemId: string,
): OperationInput => ({
  type: "link.save",
  payload: { id: randomUUID(), noteId, libraryItemId },
});
