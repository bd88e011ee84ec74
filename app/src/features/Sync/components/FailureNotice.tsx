import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useSession } from "@app/context/SessionContext";
import { useDraftStore } from "@app/features/Notes/hooks/useDraft";
import { useAction } from "@app/hooks/useAction";
import { useOutbox } from "@app/hooks/useReplica";
import {
  getUnconfirmedOperations,
  isSaveEntry,
  type OutboxEntry,
  type SaveEntry,
} from "@chalkline/common/client/outbox/entries";
import { getNoteSaves } from "@chalkline/common/client/outbox/syncState";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "../services/describeOutbox";

const hasUnsentNote = (entry: SaveEntry): boolean =>
  getUnconfirmedOperations(entry).some(({ type }) => type === "note.create");

/** A failed entry's reason, with Retry and Discard; nothing for any other entry. */
export const FailureNotice = ({ entry }: { entry: OutboxEntry }): ReactNode => {
  const { t } = useTranslation();
  const { client } = useSession();
  const drafts = useDraftStore();
  const requestConfirmation = useConfirmation();
  const { sequence } = entry;
  const retry = useAction(() => client.retryEntry(sequence), "toast");
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("sync.discardTitle"),
      message: t("sync.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.discardEntry(sequence);
    // Without its note, an unsaved edit or resolution could never be opened again.
    if (isSaveEntry(entry) && hasUnsentNote(entry))
      await drafts.discardNoteDrafts(entry.noteId);
  }, "toast");

  return (
    <Notice tone="error" message={describeFailure(entry, t)}>
      <Button
        mode="text"
        isDestructive
        label={t("common.discard")}
        onPress={discard.run}
      />
      <Button mode="text" label={t("common.retry")} onPress={retry.run} />
    </Notice>
  );
};

/** The `FailureNotice` of a note's earliest failed save. */
export const NoteFailureNotice = ({
  noteId,
}: {
  noteId: string;
}): ReactNode => {
  const entry = useOutbox(({ entries }) =>
    getNoteSaves(entries, noteId).find(({ failure }) => failure),
  );
  return entry && <FailureNotice entry={entry} />;
};
