import { IconButton } from "@app/components/IconButton";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useAction } from "@app/hooks/useAction";
import { hasDraftChanges, type Draft } from "@chalkline/common/drafts/draft";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDraftStore } from "../../hooks/useDraft";

export const DiscardDraftButton = ({ draft }: { draft: Draft }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDraftStore();
  const requestConfirmation = useConfirmation();

  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("notes.editor.discardTitle"),
      message: t("notes.editor.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.discardDraft(draft);
    navigation.goBack();
  }, "toast");

  return (
    hasDraftChanges(draft) && (
      <IconButton
        icon="trash-can-outline"
        label={t("notes.editor.discardDraft")}
        onPress={discard.run}
      />
    )
  );
};
