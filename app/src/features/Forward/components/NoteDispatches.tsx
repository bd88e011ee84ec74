import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { useProject } from "@app/context/ProjectContext";
import { useReplica } from "@app/hooks/useReplica";
import {
  findOutdatedForward,
  getForwardRefusal,
  hashNoteContent,
  type DispatchGroup,
} from "@chalkline/common/forward/rules";
import { canInspect } from "@chalkline/common/rules/permissions";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNoteForwards } from "../hooks/useNoteForwards";
import { ForwardCard } from "./ForwardCard";
import { QueuedForwardCard } from "./QueuedForwardCard";

const ChangedNotice = ({
  note,
  groups,
}: {
  note: Note;
  groups: DispatchGroup[];
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor } = useProject();
  const contentHash = useReplica(({ records }) =>
    hashNoteContent(records, note),
  );
  const outdatedForward = findOutdatedForward(groups, contentHash);
  if (!outdatedForward) return null;
  return (
    <Notice tone="warning" message={t("forward.list.changed")}>
      {canInspect(actor) && !getForwardRefusal(note) && (
        <Button
          mode="text"
          label={t("forward.list.sendAgain")}
          onPress={() => {
            navigation.navigate("Forward", {
              noteId: note.id,
              earlierForwardId: outdatedForward.forwardId,
            });
          }}
        />
      )}
    </Notice>
  );
};

/** A note's forwards, newest first: those still on this phone, then the server's. */
export const NoteDispatches = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const { groups, queuedEntries } = useNoteForwards(note.id);
  if (groups.length === 0 && queuedEntries.length === 0) return null;
  return (
    <Section title={t("forward.list.title")}>
      {queuedEntries.length === 0 && (
        <ChangedNotice note={note} groups={groups} />
      )}
      {queuedEntries.map((entry) => (
        <QueuedForwardCard key={entry.sequence} entry={entry} />
      ))}
      {groups.map((group) => (
        <ForwardCard key={group.forwardId} group={group} />
      ))}
    </Section>
  );
};
