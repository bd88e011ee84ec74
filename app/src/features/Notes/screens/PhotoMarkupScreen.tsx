import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { Chip } from "@app/components/Chip";
import { IconButton } from "@app/components/IconButton";
import { Screen } from "@app/components/Screen";
import { TextField } from "@app/components/TextField";
import { showToast } from "@app/components/Toast";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  setDraftContent,
  type DraftPhoto,
} from "@chalkline/common/drafts/draft";
import {
  annotationsSchema,
  type Annotation,
} from "@chalkline/common/schemas/annotations";
import { MAX_CAPTION_LENGTH } from "@chalkline/common/schemas/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MarkupCanvas } from "../components/photos/MarkupCanvas";
import { useDraft } from "../hooks/useDraft";

const TOOLS = [
  { type: "arrow", icon: "arrow-top-right" },
  { type: "circle", icon: "circle-outline" },
  { type: "freehand", icon: "draw" },
] as const;

export const PhotoMarkupScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"PhotoMarkup">): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const requestConfirmation = useConfirmation();
  const { draft, updateDraft } = useDraft(params.pristineDraft);
  const [tool, setTool] = useState<Annotation["type"]>("arrow");
  const photo = draft.content.photos.find(({ id }) => id === params.photoId);
  if (!photo) return <Screen title={t("notes.markup.title")} />;

  const updatePhoto = (changes: Partial<DraftPhoto>): void => {
    updateDraft((current) =>
      setDraftContent(current, {
        photos: current.content.photos.map((other) =>
          other.id === photo.id ? { ...other, ...changes } : other,
        ),
      }),
    );
  };

  const addAnnotation = (annotation: Annotation): void => {
    const result = annotationsSchema.safeParse([
      ...photo.annotations,
      annotation,
    ]);
    if (result.success) updatePhoto({ annotations: result.data });
    else showToast(t("notes.markup.limitReached"), "error");
  };

  const removePhoto = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("notes.markup.removeTitle"),
      message: t("notes.markup.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    updateDraft((current) =>
      setDraftContent(current, {
        photos: current.content.photos.filter(({ id }) => id !== photo.id),
        links: current.content.links.map((link) =>
          link.photoId === photo.id ? { ...link, photoId: null } : link,
        ),
      }),
    );
  };

  return (
    <Screen
      title={t("notes.markup.title")}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t("notes.markup.remove")}
          onPress={() => void removePhoto()}
        />
      }
      footer={
        <>
          <View style={shared.wrappingRow}>
            {TOOLS.map(({ type, icon }) => (
              <Chip
                key={type}
                icon={icon}
                label={t(`notes.markup.tools.${type}`)}
                isSelected={type === tool}
                onPress={() => {
                  setTool(type);
                }}
              />
            ))}
          </View>
          <TextField
            label={t("notes.markup.caption")}
            maxLength={MAX_CAPTION_LENGTH}
            value={photo.caption ?? ""}
            onChange={(caption) => {
              updatePhoto({ caption: caption || null });
            }}
          />
          <View style={shared.row}>
            <Button
              mode="outlined"
              icon="undo"
              label={t("notes.markup.undo")}
              style={shared.fill}
              isDisabled={photo.annotations.length === 0}
              onPress={() => {
                updatePhoto({ annotations: photo.annotations.slice(0, -1) });
              }}
            />
            <Button
              label={t("common.done")}
              style={shared.fill}
              onPress={() => {
                navigation.goBack();
              }}
            />
          </View>
        </>
      }
    >
      <MarkupCanvas photo={photo} tool={tool} onDraw={addAnnotation} />
    </Screen>
  );
};
