import { forwardResponseSchema } from "../../schemas/forward";
import { reportSchema } from "../../schemas/reports";
import { RefusalError, toErrorBody } from "../errors";
import { getUnblockedEntries } from "./dependencies";
import {
  getEntryNoteIds,
  getUnconfirmedOperations,
  isSaveEntry,
  type OutboxEntry,
  type RequestEntry,
} from "./entries";
import type { SenderContext } from "./senderContext";
import { sendMessage } from "./sendMessage";
import { getNoteSaves } from "./syncState";

// The server handles a socket's frames in order, so messages need not wait for each other.
const MAX_IN_FLIGHT = { message: 20, forward: 1, report: 1 };

/** A request follows its notes' earlier operations; a forward, their photos too. */
const listReadyRequests = (entries: readonly OutboxEntry[]): RequestEntry[] => {
  const unblockedEntries = new Set(getUnblockedEntries(entries));
  return [...unblockedEntries]
    .filter((entry) => !isSaveEntry(entry))
    .filter((request) => !(request.kind === "message" && request.pdfPath))
    .filter((request) => {
      const needsPhotos =
        request.kind === "forward" && !request.request.skipsPendingPhotos;
      return !getEntryNoteIds(request)
        .flatMap((noteId) => getNoteSaves(entries, noteId))
        .filter((save) => save.sequence < request.sequence)
        .some(
          (save) =>
            (unblockedEntries.has(save) &&
              getUnconfirmedOperations(save).length > 0) ||
            (needsPhotos && save.photoFiles.length > 0),
        );
    });
};

const sendRequest = async (
  { api, replicaClient }: SenderContext,
  entry: RequestEntry,
): Promise<void> => {
  switch (entry.kind) {
    case "forward": {
      const records = await api.request({
        method: "POST",
        path: `/notes/${entry.noteId}/forward`,
        body: entry.request,
        schema: forwardResponseSchema,
      });
      await replicaClient.storeRecords(entry.projectId, records);
      return;
    }
    case "report":
      await api.request({
        method: "POST",
        path: `/projects/${entry.projectId}/reports`,
        body: entry.request,
        schema: reportSchema,
      });
      return;
    case "message":
      await sendMessage(replicaClient.socket, entry.request);
  }
};

/** Deletes the entry once it is sent, or marks it as failed when it is refused. */
const processRequest = async (
  context: SenderContext,
  request: RequestEntry,
): Promise<void> => {
  const { outbox } = context;
  const { sequence } = request;
  try {
    await sendRequest(context, request);
    await outbox.updateEntries((entry) =>
      entry.sequence === sequence ? null : entry,
    );
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    await outbox.updateEntries((entry) =>
      entry.sequence === sequence
        ? { ...entry, failure: toErrorBody(error) }
        : entry,
    );
  }
};

/** Sends the queued requests of one kind, in order, until none is ready. */
export const sendRequests = async (
  context: SenderContext,
  kind: RequestEntry["kind"],
): Promise<void> => {
  const { outbox, replicaClient } = context;
  if (!outbox.getEntries().some((entry) => entry.kind === kind)) return;
  const takeBatch = (): RequestEntry[] =>
    kind === "message" && !replicaClient.socket.isOpen()
      ? []
      : listReadyRequests(outbox.getEntries())
          .filter((entry) => entry.kind === kind)
          .slice(0, MAX_IN_FLIGHT[kind]);

  for (let batch = takeBatch(); batch.length > 0; batch = takeBatch())
    await Promise.all(batch.map((request) => processRequest(context, request)));
};
