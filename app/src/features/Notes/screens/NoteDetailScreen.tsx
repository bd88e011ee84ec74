import type { StackScreenProps } from "@app/app/routes";
import { IconButton } from "@app/components/IconButton";
import { IconLabel } from "@app/components/IconLabel";
import { MenuButton } from "@app/components/MenuButton";
import { Screen } from "@app/components/Screen";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useProject } from "@app/context/ProjectContext";
import { OpenChatButton } from "@app/features/Chat/components/OpenChatButton";
import { ForwardButton } from "@app/features/Forward/components/ForwardButton";
import { NoteDispatches } from "@app/features/Forward/components/NoteDispatches";
import { NoteLinks } from "@app/features/Library/components/links/NoteLinks";
import { useSaveAsTemplateItem } from "@app/features/Library/hooks/useSaveAsTemplateItem";
import { SyncBadge } from "@app/features/Sync/components/SyncBadge";
import { useAction } from "@app/hooks/useAction";
import { useCollection, useOutbox } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { getSyncState } from "@chalkline/common/client/outbox/syncState";
import {
  canEditNote,
  canSelfAssign,
  getAllowedStatuses,
} from "@chalkline/common/rules/permissions";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { NoteFacts } from "../components/detail/NoteFacts";
import { NoteHistory } from "../components/detail/NoteHistory";
import { NoteNotices } from "../components/detail/NoteNotices";
import { NotePhotos } from "../components/detail/NotePhotos";
import { StatusActions } from "../components/detail/StatusActions";
import { NoteGate } from "../components/NoteGate";
import { NoteLabels } from "../components/NoteLabels";
import { useNoteActions } from "../hooks/useNoteActions";

const HeaderActions = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { actor } = useProject();
  const { updateFields } = useNoteActions(note);
  const saveAsTemplateItem = useSaveAsTemplateItem(note);
  const isEditable = canEditNote(actor, note) && !note.isVoided;

  const voiding = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("notes.detail.voidTitle"),
      message: t("notes.detail.voidMessage"),
      confirmLabel: t("notes.detail.void"),
      isDestructive: true,
    });
    if (isConfirmed) await updateFields({ isVoided: true });
  }, "toast");

  return (
    <>
      {isEditable && (
        <IconButton
          icon="pencil-outline"
          label={t("common.edit")}
          onPress={() => {
            navigation.navigate("NoteEditor", { noteId: note.id });
          }}
        />
      )}
      <MenuButton
        title={note.title}
        items={[
          saveAsTemplateItem,
          isEditable && {
            icon: "cancel",
            title: t("notes.detail.void"),
            isDestructive: true,
            onPress: voiding.run,
          },
        ]}
      />
    </>
  );
};

const NoteDetail = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project, actor } = useProject();
  const syncState = useOutbox(({ entries }) => getSyncState(entries, note.id));
  const allowedStatuses = getAllowedStatuses(actor, note);
  const offersSelfAssignment = canSelfAssign(
    actor,
    note,
    useCollection("memberships"),
  );

  return (
    <Screen
      title={
        note.noteNumber === null
          ? t("notes.detail.titleWithoutNumber")
          : t("notes.detail.title", { number: note.noteNumber })
      }
      subtitle={project.name}
      actions={<HeaderActions note={note} />}
      footer={
        (offersSelfAssignment || allowedStatuses.length > 0) && (
          <StatusActions
            note={note}
            allowedStatuses={allowedStatuses}
            offersSelfAssignment={offersSelfAssignment}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={shared.content}>
        <NoteNotices note={note} />
        <View style={shared.column}>
          <Text selectable variant="titleLarge">
            {note.title}
          </Text>
          {note.location && (
            <IconLabel
              icon="map-marker-outline"
              label={note.location}
              numberOfLines={0}
            />
          )}
          <View style={shared.wrappingRow}>
            <NoteLabels note={note} />
            <SyncBadge state={syncState} />
          </View>
        </View>
        <View style={shared.wrappingRow}>
          <OpenChatButton noteId={note.id} />
          <ForwardButton note={note} />
        </View>
        {note.body !== "" && (
          <Text selectable variant="bodyLarge">
            {note.body}
          </Text>
        )}
        <NotePhotos noteId={note.id} />
        <NoteLinks noteId={note.id} />
        <NoteFacts note={note} />
        <NoteDispatches note={note} />
        <NoteHistory note={note} />
      </ScrollView>
    </Screen>
  );
};

export const NoteDetailScreen = ({
  route,
}: StackScreenProps<"NoteDetail">): ReactNode => (
  <NoteGate noteId={route.params.noteId}>
    {(note) => <NoteDetail key={note.id} note={note} />}
  </NoteGate>
);
