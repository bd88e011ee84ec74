import type { Language } from "../schemas/account";
import type { LibraryItemInput } from "../schemas/library";
import { MAX_ATTACHMENT_BYTES } from "../schemas/limits";
import { getMediaId, uploadResponseSchema } from "../schemas/media";
import { recordsSchema } from "../schemas/records/collections";
import {
  libraryItemSchema,
  type AttachmentFile,
  type LibraryItem,
} from "../schemas/records/library";
import { emptyResponseSchema, type Api } from "./api";
import { RefusalError } from "./errors";
import type { ReplicaClient } from "./replicaClient";

/** A manager's changes to a project's library. Each needs a connection, and updates the replica. */
export interface LibraryActions<FileRef> {
  /** After `stale_version`, the replica holds the newer version. */
  saveItem: (itemId: string, input: LibraryItemInput) => Promise<LibraryItem>;
  deleteItem: (itemId: string) => Promise<void>;
  restoreItem: (itemId: string) => Promise<LibraryItem>;
  addStarterTemplates: (language: Language) => Promise<void>;
  /** Stores `source` at `fileUrl`, whose id the caller generated. Safe to repeat. */
  uploadAttachment: (
    upload: AttachmentUpload<FileRef>,
    onProgress: (fraction: number) => void,
  ) => Promise<void>;
}

export interface AttachmentUpload<FileRef> {
  fileUrl: string;
  file: AttachmentFile;
  source: FileRef;
}

/** Refuses a file that the server would refuse, before any of it is sent. */
export const requireValidAttachmentSize = (byteCount: number): void => {
  if (byteCount === 0)
    throw new RefusalError({ code: "empty_file", message: "byteCount is 0" });
  if (byteCount > MAX_ATTACHMENT_BYTES)
    throw new RefusalError({
      code: "attachment_too_large",
      message: `byteCount ${byteCount} exceeds MAX_ATTACHMENT_BYTES (${MAX_ATTACHMENT_BYTES})`,
    });
};

export const createLibraryActions = <FileRef>(
  api: Api<FileRef>,
  client: Pick<ReplicaClient, "refresh" | "storeRecords">,
  projectId: string,
): LibraryActions<FileRef> => {
  const itemsPath = `/projects/${projectId}/library-items`;

  const storeItem = async (item: LibraryItem): Promise<LibraryItem> => {
    await client.storeRecords(projectId, { libraryItems: [item] });
    return item;
  };

  return {
    saveItem: async (itemId, body) => {
      try {
        return await storeItem(
          await api.request({
            method: "PUT",
            path: `${itemsPath}/${itemId}`,
            body,
            schema: libraryItemSchema,
          }),
        );
      } catch (error) {
        if (error instanceof RefusalError && error.code === "stale_version")
          await client.refresh();
        throw error;
      }
    },
    deleteItem: async (itemId) => {
      await api.request({
        method: "DELETE",
        path: `${itemsPath}/${itemId}`,
        schema: emptyResponseSchema,
      });
      await client.refresh();
    },
    restoreItem: async (itemId) =>
      storeItem(
        await api.request({
          method: "POST",
          path: `${itemsPath}/${itemId}/restore`,
          schema: libraryItemSchema,
        }),
      ),
    addStarterTemplates: async (language) => {
      const records = await api.request({
        method: "POST",
        path: `${itemsPath}/starter-templates`,
        body: { language },
        schema: recordsSchema,
      });
      await client.storeRecords(projectId, records);
    },
    uploadAttachment: async ({ fileUrl, file, source }, onProgress) => {
      await api.upload({
        path: "/media",
        fields: {
          id: getMediaId(fileUrl),
          projectId,
          kind: "attachment",
          fileName: file.name,
        },
        file: source,
        mimeType: file.mimeType,
        schema: uploadResponseSchema,
        onProgress,
      });
    },
  };
};
