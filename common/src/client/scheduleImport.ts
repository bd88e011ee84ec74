import { createStore, type StoreApi } from "zustand/vanilla";
import {
  importSummarySchema,
  MAX_SCHEDULE_BYTES,
  type ImportSummary,
} from "../schemas/scheduleImport";
import type { Api } from "./api";
import { RefusalError } from "./errors";

interface ImportState {
  /** The dry run's result; `null` until it has succeeded. */
  summary: ImportSummary | null;
  isUploading: boolean;
  /** The last upload's failure; `null` again on the next one. */
  error: unknown;
  /** Why repeating the upload cannot succeed, as an error code. */
  refusalCode: string | null;
}

/** The import of one file, shared by the phone and the web workspace. */
export interface ScheduleImport {
  fileName: string;
  store: StoreApi<ImportState>;
  /** Runs or repeats the current step: the dry run, and after it the import. */
  runStep: () => void;
}

interface ImportOptions<FileRef> {
  api: Api<FileRef>;
  projectId: string;
  file: FileRef;
  fileName: string;
  byteCount: number;
  onImported: () => Promise<void>;
}

/** Starts the dry run. A file over MAX_SCHEDULE_BYTES is refused without being sent. */
export const startScheduleImport = <FileRef>({
  api,
  projectId,
  file,
  fileName,
  byteCount,
  onImported,
}: ImportOptions<FileRef>): ScheduleImport => {
  const store = createStore<ImportState>(() => ({
    summary: null,
    isUploading: false,
    error: null,
    refusalCode: null,
  }));

  const uploadFile = async (isDryRun: boolean): Promise<void> => {
    if (byteCount > MAX_SCHEDULE_BYTES)
      throw new RefusalError({
        code: "schedule_too_large",
        message: `byteCount ${byteCount} exceeds MAX_SCHEDULE_BYTES (${MAX_SCHEDULE_BYTES})`,
      });
    const summary = await api.upload({
      path: `/projects/${projectId}/schedule?dryRun=${String(isDryRun)}`,
      fields: {},
      file,
      mimeType: "application/xml",
      schema: importSummarySchema,
    });
    if (!isDryRun) await onImported();
    store.setState({ summary, isUploading: false });
  };

  const runStep = (): void => {
    const { summary, isUploading } = store.getState();
    if (isUploading) return;
    store.setState({ isUploading: true, error: null, refusalCode: null });
    uploadFile(summary === null).catch((error: unknown) => {
      store.setState({
        isUploading: false,
        error,
        refusalCode: error instanceof RefusalError ? error.code : null,
      });
    });
  };

  runStep();
  return { fileName, store, runStep };
};
