import { Section } from "@app/components/Section";
import { NoteLinks } from "@app/features/Library/components/links/NoteLinks";
import { useReplica } from "@app/hooks/useReplica";
import { SPACING } from "@app/theme/metrics";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { fitSize } from "@chalkline/common/photos/size";
import { getNotePhotos } from "@chalkline/common/rules/noteState";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { usePhotoStyles } from "../../styles/usePhotoStyles";
import { Photo } from "../photos/Photo";

const MAX_PHOTO_HEIGHT = 320;

const CaptionedPhoto = ({
  photo,
  number,
}: {
  photo: NotePhoto;
  number: number;
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = usePhotoStyles();
  const shared = useSharedStyles();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  return (
    <View style={styles.galleryItem}>
      <Pressable
        role="button"
        aria-label={t("notes.photos.label", { number })}
        style={({ pressed }) => [
          styles.galleryFrame,
          pressed && styles.pressed,
        ]}
        onPress={() => {
          navigation.navigate("PhotoViewer", {
            noteId: photo.noteId,
            photoId: photo.id,
          });
        }}
      >
        <Photo
          photo={photo}
          variant="print"
          style={fitSize(photo, { width, height: MAX_PHOTO_HEIGHT })}
        />
      </Pressable>
      {photo.caption && (
        <Text variant="bodyMedium" style={shared.mutedText}>
          {photo.caption}
        </Text>
      )}
      <NoteLinks noteId={photo.noteId} photoId={photo.id} />
    </View>
  );
};

/** Once a repair has photos, they show as "After", under the finding's "Before". */
export const NotePhotos = ({ noteId }: { noteId: string }): ReactNode => {
  const { t } = useTranslation();
  const photos = getNotePhotos(
    useReplica((state) => state.records),
    noteId,
  );
  const renderKind = (kind: NotePhoto["kind"]): ReactNode[] =>
    photos.flatMap((photo, index) =>
      photo.kind === kind
        ? [<CaptionedPhoto key={photo.id} photo={photo} number={index + 1} />]
        : [],
    );

  const findings = renderKind("finding");
  const repairs = renderKind("repair");
  if (repairs.length === 0) return findings;
  return (
    <>
      {findings.length > 0 && (
        <Section title={t("notes.photos.before")}>{findings}</Section>
      )}
      <Section title={t("notes.photos.after")}>{repairs}</Section>
    </>
  );
};
