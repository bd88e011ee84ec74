import { Button } from "@app/components/Button";
import { ListRow } from "@app/components/ListRow";
import { Section } from "@app/components/Section";
import { Sheet } from "@app/components/Sheet";
import { TextField } from "@app/components/TextField";
import { Photo } from "@app/features/Notes/components/photos/Photo";
import type { DraftContent, DraftPhoto } from "@chalkline/common/drafts/draft";
import { MAX_CLAUSE_LENGTH } from "@chalkline/common/schemas/limits";
import type { Citation } from "@chalkline/common/schemas/records/library";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLibraryStyles } from "../../styles/useLibraryStyles";

export type DraftLink = DraftContent["links"][number];

interface LinkFieldsProps {
  link: DraftLink;
  citation: Citation;
  photos: DraftPhoto[];
  onChange: (changes: Partial<DraftLink>) => void;
}

const LinkFields = ({
  link,
  citation,
  photos,
  onChange,
}: LinkFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useLibraryStyles();
  // Props reach a sheet one render late, which would move the cursor.
  const [clause, setClause] = useState(link.clause ?? "");
  const selectedPhoto = photos.find(({ id }) => id === link.photoId);
  return (
    <>
      {citation.kind !== "template" && (
        <TextField
          label={t("library.links.clause")}
          hint={t("library.links.clauseHint")}
          autoCorrect={false}
          maxLength={MAX_CLAUSE_LENGTH}
          value={clause}
          onChange={(text) => {
            setClause(text);
            onChange({ clause: text.trim() || null });
          }}
        />
      )}
      {photos.length > 0 && (
        <Section title={t("library.links.appliesTo")}>
          <View style={styles.edgeToEdge}>
            <ListRow
              title={t("library.links.wholeNote")}
              isSelected={!selectedPhoto}
              onPress={() => {
                onChange({ photoId: null });
              }}
            />
            {photos.map((photo, index) => (
              <ListRow
                key={photo.id}
                title={t("notes.photos.label", { number: index + 1 })}
                description={photo.caption ?? undefined}
                accessory={
                  <Photo
                    photo={photo}
                    variant="thumbnail"
                    style={styles.thumbnail}
                  />
                }
                isSelected={photo === selectedPhoto}
                onPress={() => {
                  onChange({ photoId: photo.id });
                }}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
};

/** Sets a link's clause and photo. Each change goes straight into the draft. */
export const LinkSheet = ({
  onClose,
  ...fieldProps
}: LinkFieldsProps & { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={fieldProps.citation.title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <LinkFields {...fieldProps} />
    </Sheet>
  );
};
