import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { useSession } from "@app/context/SessionContext";
import type { UpdateDraft } from "@app/features/Notes/hooks/useDraft";
import { useRecord } from "@app/hooks/useReplica";
import { setDraftContent, type Draft } from "@chalkline/common/drafts/draft";
import { formatCitation } from "@chalkline/common/format/library";
import { linkLibraryItem } from "@chalkline/common/library/templates";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { KIND_ICONS } from "../kindIcons";
import { LibraryPicker } from "../LibraryPicker";
import { RemovableRow } from "../RemovableRow";
import { LinkSheet, type DraftLink } from "./LinkSheet";

interface LinksFieldProps {
  draft: Draft;
  updateDraft: UpdateDraft;
}

const DraftLinkRow = ({
  link,
  draft,
  updateDraft,
}: LinksFieldProps & { link: DraftLink }): ReactNode => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const savedLink = useRecord("noteLinks", link.id);
  const item = useRecord("libraryItems", link.libraryItemId);
  const citation = savedLink ?? item;
  if (!citation) return null;

  const { photos } = draft.content;
  const photoNumber = photos.findIndex(({ id }) => id === link.photoId) + 1;
  const takesClause = citation.kind !== "template";
  const details = [
    !takesClause && t("library.kinds.template"),
    photoNumber > 0 && t("notes.photos.label", { number: photoNumber }),
    takesClause && !link.clause && t("library.links.addClause"),
  ];

  const updateLinks = (update: (links: DraftLink[]) => DraftLink[]): void => {
    updateDraft((current) =>
      setDraftContent(current, { links: update(current.content.links) }),
    );
  };

  return (
    <>
      <RemovableRow
        icon={KIND_ICONS[citation.kind]}
        title={formatCitation({ ...citation, clause: link.clause })}
        description={details.filter(Boolean).join(" · ")}
        onPress={
          takesClause || photos.length > 0
            ? () => {
                Keyboard.dismiss();
                setIsEditing(true);
              }
            : undefined
        }
        onRemove={() => {
          updateLinks((links) => links.filter(({ id }) => id !== link.id));
        }}
      />
      {isEditing && (
        <LinkSheet
          link={link}
          citation={citation}
          photos={photos}
          onChange={(changes) => {
            updateLinks((links) =>
              links.map((other) =>
                other.id === link.id ? { ...other, ...changes } : other,
              ),
            );
          }}
          onClose={() => {
            setIsEditing(false);
          }}
        />
      )}
    </>
  );
};

/** The Note editor's "Link library item" button, and the draft's links. */
export const LinksField = ({
  draft,
  updateDraft,
}: LinksFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { client } = useSession();
  const [isPicking, setIsPicking] = useState(false);
  const { links, fields } = draft.content;
  return (
    <>
      <Button
        mode="outlined"
        icon="book-plus-outline"
        label={t("library.picker.title")}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
      />
      {links.length > 0 && (
        <Card isPadded={false}>
          {links.map((link) => (
            <DraftLinkRow
              key={link.id}
              link={link}
              draft={draft}
              updateDraft={updateDraft}
            />
          ))}
        </Card>
      )}
      {isPicking && (
        <LibraryPicker
          stageId={fields.stageId}
          onSelect={(item) => {
            updateDraft((current) =>
              linkLibraryItem(current, item, client.store.getState().records),
            );
          }}
          onClose={() => {
            setIsPicking(false);
          }}
        />
      )}
    </>
  );
};
