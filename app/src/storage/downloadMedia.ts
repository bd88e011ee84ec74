import type { FileStore } from "@app/device/services";
import type { JsonApi } from "@chalkline/common/client/api";
import { runTransfer } from "@chalkline/common/client/transfer";

interface MediaDownload {
  api: JsonApi;
  files: FileStore;
  /** A path on the server, such as `/media/<id>`. */
  mediaUrl: string;
  path: string;
  onProgress?: (fraction: number) => void;
}

/** Downloads to `path` unless that file exists. Rejects with a `TransientError`. */
export const downloadMedia = async ({
  api,
  files,
  mediaUrl,
  path,
  onProgress,
}: MediaDownload): Promise<void> => {
  if ((await files.getByteCount(path)) !== null) return;
  await runTransfer(
    (control) =>
      files.downloadFile({
        url: api.baseUrl + mediaUrl,
        headers: api.headers,
        path,
        ...control,
      }),
    { onProgress, signal: api.signal },
  );
};
