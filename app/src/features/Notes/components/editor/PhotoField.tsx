import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { useDevice } from "@app/context/RuntimeContext";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Draft, DraftPhoto } from "@chalkline/common/drafts/draft";
import { useNavigation } from "@react-navigation/native";
import { useRef, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, ScrollView, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import type { PhotoCapture } from "../../hooks/usePhotoCapture";
import { usePhotoStyles } from "../../styles/usePhotoStyles";
import { Photo } from "../photos/Photo";

interface PhotoFieldProps {
  pristineDraft: Draft;
  photos: DraftPhoto[];
  /** How many more photos the note can take. */
  remainingCount: number;
  capture: PhotoCapture;
}

export const PhotoField = ({
  pristineDraft,
  photos,
  remainingCount,
  capture,
}: PhotoFieldProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const styles = usePhotoStyles();
  const shared = useSharedStyles();
  const stripRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isFull = remainingCount <= 0;

  return (
    <View style={styles.strip}>
      {photos.length > 0 && (
        <>
          <ScrollView
            ref={stripRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.strip}
            onContentSizeChange={() => stripRef.current?.scrollToEnd()}
          >
            {photos.map((photo, index) => (
              <Pressable
                key={photo.id}
                role="button"
                aria-label={t("notes.photos.label", { number: index + 1 })}
                style={({ pressed }) => pressed && styles.pressed}
                onPress={() => {
                  Keyboard.dismiss();
                  navigation.navigate("PhotoMarkup", {
                    pristineDraft,
                    photoId: photo.id,
                  });
                }}
              >
                <Photo
                  photo={photo}
                  variant="thumbnail"
                  style={styles.stripPhoto}
                />
                <View style={styles.editBadge}>
                  <Icon source="pencil-outline" size={16} />
                </View>
              </Pressable>
            ))}
          </ScrollView>
          <Text variant="bodySmall" style={shared.mutedText}>
            {t("notes.photos.editHint")}
          </Text>
        </>
      )}
      <View style={shared.row}>
        <Button
          mode="contained-tonal"
          icon="camera-outline"
          label={t("notes.photos.camera")}
          style={shared.fill}
          isDisabled={isFull}
          isLoading={capture.isCapturing}
          onPress={capture.takePhoto}
        />
        <Button
          mode="contained-tonal"
          icon="image-multiple-outline"
          label={t("notes.photos.gallery")}
          style={shared.fill}
          isDisabled={isFull}
          onPress={() => {
            capture.pickPhotos(remainingCount);
          }}
        />
      </View>
      <Notice
        tone="info"
        message={isFull ? t("errors.too_many_photos") : null}
      />
      <Notice tone="error" message={capture.errorMessage} />
      <Notice
        tone="warning"
        message={
          capture.isPermissionDenied ? t("notes.photos.permissionDenied") : null
        }
      >
        <Button
          mode="text"
          label={t("common.openSettings")}
          onPress={device.openSettings}
        />
      </Notice>
    </View>
  );
};
