import type { UploadFile } from "@chalkline/common/client/api";
import type { KeyValueStore } from "@chalkline/common/client/keyValueStore";
import type { CreateSocket } from "@chalkline/common/client/socket";
import type { TransferControl } from "@chalkline/common/client/transfer";
import type { Size } from "@chalkline/common/photos/size";
import type { Notifications } from "./notifications";

export type ExecuteSql = (
  sql: string,
  params: unknown[],
) => Promise<unknown[][]>;

export interface TokenStore {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Every `path` is relative to the documents directory, which an upgrade may move. */
export interface FileStore {
  /** Returns a URI that an image can show, or `null` when the file does not exist. */
  getMediaUri: (path: string) => Promise<string | null>;
  /** Returns `null` when the file does not exist. */
  getByteCount: (path: string) => Promise<number | null>;
  /** Moves a picker's or printer's output out of the cache, which the system may clear. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  moveFile: (sourcePath: string, path: string) => Promise<void>;
  readBase64: (path: string) => Promise<string>;
  /** Rejects unless the status is 2xx. The file appears only when complete. */
  downloadFile: (
    request: TransferControl & {
      url: string;
      headers: Record<string, string>;
      path: string;
    },
  ) => Promise<void>;
  /** Returns the paths of the files directly in `directory`. */
  listFiles: (directory: string) => Promise<string[]>;
  /** The two deletions succeed when nothing exists at the path. */
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directory: string) => Promise<void>;
}

export interface Camera {
  /** Each picker returns image URIs: none when the user cancels. */
  takePhoto: () => Promise<string[] | "denied">;
  pickPhotos: (maxCount: number) => Promise<string[] | "denied">;
  /** Returns what a picker produced after Android ended the app behind it. */
  getInterruptedResult: () => Promise<string[]>;
  /** Writes an upright JPEG of the size that `getSize` derives from the upright original's. */
  convertToJpeg: (
    uri: string,
    getSize: (original: Size) => Size,
    quality: number,
  ) => Promise<Size & { uri: string }>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface Documents {
  /** Returns `null` when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
  /** Shows a FileStore file in the system's viewer. */
  openFile: (path: string, mimeType: string) => Promise<void>;
  /** Opens the system's share sheet; recipients see the file's name. */
  shareFile: (path: string, mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

/** Everything that the app needs from the device. An entry point hands it in. */
export interface DeviceServices {
  apiUrl: string;
  tokenStore: TokenStore;
  storage: KeyValueStore;
  executeSql: ExecuteSql;
  files: FileStore;
  uploadFile: UploadFile;
  createSocket: CreateSocket;
  camera: Camera;
  documents: Documents;
  notifications: Notifications;
  /** Prints HTML on A4 pages, and returns the PDF's URI. */
  printToPdf: (html: string) => Promise<string>;
  /** Reports a network that was gained, lost or swapped. Returns the function that unsubscribes. */
  onConnectionChange: (listener: () => void) => () => void;
  getLanguageCode: () => string;
  getTimeZone: () => string;
  getNow: () => Date;
  playSuccessHaptic: () => void;
  openSettings: () => void;
  /** Receives failures of background work, which no screen shows. */
  reportError: (error: unknown) => void;
}
