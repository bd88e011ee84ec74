import type { AppSession } from "@app/app/session";
import { downloadMedia } from "@app/storage/downloadMedia";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { TransientError } from "@chalkline/common/client/errors";
import { sanitizeFileName } from "@chalkline/common/format/fileNames";
import { getMediaId } from "@chalkline/common/schemas/media";
import type {
  AttachmentFile,
  LibraryItem,
} from "@chalkline/common/schemas/records/library";
import { createStore, type StoreApi } from "zustand";

export interface Attachment extends AttachmentFile {
  mediaUrl: string;
  /** Holds the item's current attachment, and any that it replaced. */
  itemDirectory: string;
  /** Ends in the file's own name, which the system's viewer shows. */
  path: string;
}

export const getAttachment = (
  projectId: string,
  { id, fileUrl, file }: LibraryItem,
): Attachment | null => {
  if (!fileUrl || !file) return null;
  const itemDirectory = `${getProjectMediaDirectory(projectId)}/library/${id}`;
  return {
    ...file,
    itemDirectory,
    mediaUrl: fileUrl,
    path: `${itemDirectory}/${getMediaId(fileUrl)}/${sanitizeFileName(file.name)}`,
  };
};

export const sumBytes = (attachments: Attachment[]): number =>
  attachments.reduce((sum, { byteCount }) => sum + byteCount, 0);

interface DownloadState {
  /** The completed fraction of each running download. */
  progressByPath: Partial<Record<string, number>>;
  /** The completed fraction of `downloadAll`; `null` unless it is running. */
  batchProgress: number | null;
}

export interface AttachmentStore {
  store: StoreApi<DownloadState>;
  /** Returns those of `attachments` that are not on the phone. */
  listMissing: (attachments: Attachment[]) => Promise<Attachment[]>;
  /** Resolves at once for a file that is on the phone, and joins a running download. */
  downloadAttachment: (attachment: Attachment) => Promise<void>;
  /** Downloads one file at a time, going on after a failure; resolves with the failure count. */
  downloadAll: (attachments: Attachment[]) => Promise<number>;
  /** Aborts the running downloads. */
  stopDownloads: () => void;
}

export const createAttachmentStore = ({
  api,
  device: { files },
}: AppSession): AttachmentStore => {
  const store = createStore<DownloadState>(() => ({
    progressByPath: {},
    batchProgress: null,
  }));
  const downloadsByPath = new Map<string, Promise<void>>();
  let controller = new AbortController();
  api.signal.addEventListener("abort", () => {
    controller.abort();
  });

  // A file of another size, such as a Wi-Fi login page, is not the attachment.
  const isMissing = async ({ path, byteCount }: Attachment): Promise<boolean> =>
    (await files.getByteCount(path)) !== byteCount;

  const setProgress = (path: string, fraction: number | undefined): void => {
    store.setState(({ progressByPath }) => ({
      progressByPath: { ...progressByPath, [path]: fraction },
    }));
  };

  const downloadIfMissing = async (
    attachment: Attachment,
    onProgress?: (fraction: number) => void,
  ): Promise<void> => {
    const { mediaUrl, path, itemDirectory } = attachment;
    const { signal } = controller;
    if (!(await isMissing(attachment))) return;
    setProgress(path, 0);
    await files.deleteDirectory(itemDirectory);
    await downloadMedia({
      api: { ...api, signal },
      files,
      mediaUrl,
      path,
      onProgress: (fraction) => {
        setProgress(path, fraction);
        onProgress?.(fraction);
      },
    });
    if (await isMissing(attachment))
      throw new TransientError(
        "unreachable",
        `Download of ${mediaUrl} does not have byteCount ${attachment.byteCount}`,
      );
  };

  const downloadAttachment = (
    attachment: Attachment,
    onProgress?: (fraction: number) => void,
  ): Promise<void> => {
    const { path } = attachment;
    const download =
      downloadsByPath.get(path) ??
      downloadIfMissing(attachment, onProgress).finally(() => {
        downloadsByPath.delete(path);
        setProgress(path, undefined);
      });
    downloadsByPath.set(path, download);
    return download;
  };

  return {
    store,
    downloadAttachment,
    listMissing: async (attachments) => {
      const results = await Promise.all(attachments.map(isMissing));
      return attachments.filter((_, index) => results[index]);
    },
    downloadAll: async (attachments) => {
      const { signal } = controller;
      const totalBytes = sumBytes(attachments);
      let finishedBytes = 0;
      let failureCount = 0;
      store.setState({ batchProgress: 0 });
      try {
        for (const attachment of attachments) {
          await downloadAttachment(attachment, (fraction) => {
            store.setState({
              batchProgress:
                (finishedBytes + fraction * attachment.byteCount) / totalBytes,
            });
          }).catch((error: unknown) => {
            if (!(error instanceof TransientError)) throw error;
            failureCount += 1;
          });
          if (signal.aborted) return 0;
          finishedBytes += attachment.byteCount;
        }
        return failureCount;
      } finally {
        store.setState({ batchProgress: null });
      }
    },
    stopDownloads: () => {
      controller.abort();
      controller = new AbortController();
    },
  };
};
