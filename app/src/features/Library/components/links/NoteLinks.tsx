import { Card } from "@app/components/Card";
import { ListRow } from "@app/components/ListRow";
import { Section } from "@app/components/Section";
import { useNoteRecords, useRecord } from "@app/hooks/useReplica";
import { formatCitation } from "@chalkline/common/format/library";
import type { NoteLink } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KIND_ICONS } from "../kindIcons";

/** Shows the citation that the link copied, whatever has become of the item since. */
const LinkRow = ({ link }: { link: NoteLink }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useRecord("libraryItems", link.libraryItemId);
  return (
    <ListRow
      icon={KIND_ICONS[link.kind]}
      title={formatCitation(link)}
      description={t(
        item?.deletedAt
          ? "library.links.deleted"
          : `library.kinds.${link.kind}`,
      )}
      onPress={() => {
        navigation.navigate("LibraryItem", { itemId: link.libraryItemId });
      }}
    />
  );
};

/** The links of one photo, or without `photoId` those of the whole note. */
export const NoteLinks = ({
  noteId,
  photoId = null,
}: {
  noteId: string;
  photoId?: string | null;
}): ReactNode => {
  const { t } = useTranslation();
  const links = useNoteRecords("noteLinks", noteId).filter(
    (link) => link.photoId === photoId,
  );
  if (links.length === 0) return null;
  const card = (
    <Card isPadded={false}>
      {links.map((link) => (
        <LinkRow key={link.id} link={link} />
      ))}
    </Card>
  );
  return photoId ? (
    card
  ) : (
    <Section title={t("library.links.title")}>{card}</Section>
  );
};
