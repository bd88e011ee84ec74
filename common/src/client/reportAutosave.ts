import isEqual from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";
import { rebaseReportChanges } from "../rules/rebaseReportChanges";
import type { ErrorBody } from "../schemas/errors";
import {
  reportContentSchema,
  type Report,
  type ReportContent,
} from "../schemas/reports";
import type { JsonApi } from "./api";
import { RefusalError, toErrorBody } from "./errors";
import { fetchReport, updateReport } from "./reports";
import { createRetryingTask } from "./retryingTask";

const SAVE_DELAY_MS = 600;

type Changes = Partial<ReportContent>;

export interface AutosaveState {
  /** The last version that the server confirmed. */
  savedReport: Report;
  /** What the editor shows: exactly as typed, whereas the server trims text. */
  content: ReportContent;
  /** The fields of `content` that are not saved yet. */
  changes: Changes;
  /** The last save got no answer, and is being repeated. */
  isRetrying: boolean;
  /** Why `changes` cannot be saved; `stale_version` is a conflict. */
  refusal: ErrorBody | null;
  /** Increases whenever content is replaced other than by `edit`. */
  reloadCount: number;
}

/** Saves a report's edits as they are typed, one request at a time. */
export interface ReportAutosave {
  store: StoreApi<AutosaveState>;
  edit: (getChanges: (content: ReportContent) => Changes) => void;
  /** Saves at once. Resolves with the saved report, or rejects with `report_unsaved`. */
  flush: () => Promise<Report>;
  /** Loads the latest version, and either saves the edited fields over it or discards them. */
  reload: (unsavedChanges: "keep" | "discard") => Promise<void>;
  stop: () => Promise<void>;
}

export const hasUnsavedChanges = ({ changes }: AutosaveState): boolean =>
  Object.keys(changes).length > 0;

const omitSavedChanges = (changes: Changes, savedChanges: Changes): Changes =>
  Object.fromEntries(
    Object.entries(changes).filter(
      ([field, value]) => !isEqual(value, savedChanges[field as keyof Changes]),
    ),
  );

export const createReportAutosave = (
  api: JsonApi,
  report: Report,
): ReportAutosave => {
  const store = createStore<AutosaveState>(() => ({
    savedReport: report,
    content: report,
    changes: {},
    isRetrying: false,
    refusal: null,
    reloadCount: 0,
  }));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  // A save without an answer may have been applied. The server accepts its
  // exact repeat, whereas newer text on the same `baseVersion` would conflict.
  let unansweredChanges: Changes | null = null;

  const sendChanges = async (changes: Changes): Promise<void> => {
    const { error } = reportContentSchema.partial().safeParse(changes);
    if (error)
      throw new RefusalError({
        code: "report_too_large",
        message: error.message,
      });
    unansweredChanges = changes;
    const savedReport = await updateReport(
      api,
      store.getState().savedReport,
      changes,
    );
    unansweredChanges = null;
    store.setState((state) => ({
      savedReport,
      changes: omitSavedChanges(state.changes, changes),
      isRetrying: false,
      refusal: null,
    }));
  };

  const saveChanges = async (): Promise<void> => {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    try {
      if (unansweredChanges) await sendChanges(unansweredChanges);
      const state = store.getState();
      if (hasUnsavedChanges(state)) await sendChanges(state.changes);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      unansweredChanges = null;
      store.setState({ refusal: toErrorBody(error), isRetrying: false });
    }
  };

  const saveTask = createRetryingTask(saveChanges, () => {
    store.setState({ isRetrying: true });
    if (api.signal.aborted) void saveTask.stop();
  });

  return {
    store,
    edit: (getChanges) => {
      const { content, changes } = store.getState();
      const newChanges = getChanges(content);
      store.setState({
        content: { ...content, ...newChanges },
        changes: { ...changes, ...newChanges },
      });
      // Not restarted by each key, so that continuous typing is saved too.
      saveTimer ??= setTimeout(() => void saveTask.trigger(), SAVE_DELAY_MS);
    },
    flush: async () => {
      const isAnswered = await saveTask.trigger();
      const { savedReport, refusal } = store.getState();
      if (!isAnswered || refusal)
        throw new RefusalError({
          code: "report_unsaved",
          message: `report ${report.id} has changes that could not be saved`,
        });
      return savedReport;
    },
    reload: async (unsavedChanges) => {
      const savedReport = await fetchReport(api, report.id);
      const state = store.getState();
      const changes =
        unsavedChanges === "keep"
          ? rebaseReportChanges(state.changes, state.savedReport, savedReport)
          : {};
      store.setState({
        savedReport,
        content: { ...savedReport, ...changes },
        changes,
        refusal: null,
        reloadCount: state.reloadCount + 1,
      });
      await saveTask.trigger();
    },
    stop: () => {
      clearTimeout(saveTimer);
      return saveTask.stop();
    },
  };
};
