import { v5 as createNameUuid, NIL as NIL_UUID } from "uuid";
import { getNoteLinks } from "../documents/noteBlocks";
import type { RecordReader } from "../records/recordIndex";
import { getNotePhotos, isSeriousOrUrgent } from "../rules/noteState";
import type { Dispatch } from "../schemas/records/dispatches";
import type { Note } from "../schemas/records/notes";

/** Returns the error code of why `note` cannot be forwarded, or `null` when it can. */
export const getForwardRefusal = (
  note: Note,
): "note_voided" | "not_forwardable" | null => {
  if (note.isVoided) return "note_voided";
  return isSeriousOrUrgent(note) ? null : "not_forwardable";
};

/** Changes with every edit that the note's PDF would show. A status change or a repair photo is no edit. */
export const hashNoteContent = (records: RecordReader, note: Note): string => {
  // Arrays only, because PostgreSQL reorders an object's keys.
  const content = [
    [
      note.title,
      note.body,
      note.severity,
      note.stageId,
      note.location,
      note.assigneeId,
      note.dueDate,
    ],
    getNotePhotos(records, note.id)
      .filter(({ kind, remoteUrl }) => kind === "finding" && remoteUrl !== null)
      .map(({ id, caption, annotations }) => [
        id,
        caption,
        annotations.map(({ type, points }) => [type, points]),
      ]),
    getNoteLinks(records, note.id).map(({ libraryItemId, photoId, clause }) => [
      libraryItemId,
      photoId,
      clause,
    ]),
  ];
  return createNameUuid(JSON.stringify(content), NIL_UUID);
};

/** The dispatches of one request. */
export interface DispatchGroup extends Pick<
  Dispatch,
  "forwardId" | "senderId" | "at"
> {
  dispatches: Dispatch[];
}

/** Returns the newest forward first, each with a recipient's dispatches adjacent. */
export const groupDispatches = (
  dispatches: readonly Dispatch[],
): DispatchGroup[] => {
  const getSortKey = ({
    recipientUserId,
    recipient,
    channel,
  }: Dispatch): string =>
    recipientUserId ? `0 ${recipientUserId} ${channel}` : `1 ${recipient}`;
  const groups = new Map<string, DispatchGroup>();
  for (const dispatch of [...dispatches].sort((a, b) =>
    getSortKey(a) < getSortKey(b) ? -1 : 1,
  )) {
    const { forwardId, senderId, at } = dispatch;
    const group = groups.get(forwardId) ?? {
      forwardId,
      senderId,
      at,
      dispatches: [],
    };
    group.dispatches.push(dispatch);
    groups.set(forwardId, group);
  }
  return [...groups.values()].sort((a, b) => (a.at < b.at ? 1 : -1));
};

/** Returns the latest sent forward if the note has changed since, and no other is under way. */
export const findOutdatedForward = (
  groups: DispatchGroup[],
  contentHash: string,
): DispatchGroup | undefined => {
  const group = groups.find(({ dispatches }) =>
    dispatches.some(({ state }) => state !== "failed"),
  );
  const sentDispatch = group?.dispatches.find(({ state }) => state === "sent");
  return sentDispatch && sentDispatch.pdfContentHash !== contentHash
    ? group
    : undefined;
};
