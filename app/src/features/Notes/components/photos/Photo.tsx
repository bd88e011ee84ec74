import { useProject } from "@app/context/ProjectContext";
import type { PhotoVariant } from "@app/storage/photoCache";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { DraftPhoto } from "@chalkline/common/drafts/draft";
import { getMarkupStrokes } from "@chalkline/common/photos/markup";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, Text } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { usePhotoStyles } from "../../styles/usePhotoStyles";

interface PhotoProps {
  photo: DraftPhoto & { remoteUrl?: string | null };
  variant: PhotoVariant;
  /** Sets the size. A frame with other proportions crops the photo. */
  style: StyleProp<ViewStyle>;
}

/** A photo with its markup, from the phone's files or else downloaded on demand. */
export const Photo = ({ photo, variant, style }: PhotoProps): ReactNode => {
  const { t } = useTranslation();
  const styles = usePhotoStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const { uri, reload } = usePhotoUri(
    { id: photo.id, projectId: useProject().project.id },
    variant,
  );

  return (
    <View style={[styles.frame, styles.untouchable, style]}>
      {uri && (
        <Image
          testID="photo"
          source={{ uri }}
          recyclingKey={photo.id}
          cachePolicy="memory"
          contentFit="cover"
          style={styles.layer}
          onError={reload}
        />
      )}
      {uri && photo.annotations.length > 0 && (
        <Svg
          testID="markup"
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          preserveAspectRatio="xMidYMid slice"
          style={styles.layer}
        >
          {getMarkupStrokes(photo).map((stroke) => (
            <Path
              key={stroke.stroke}
              {...stroke}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
      {uri === null && (
        <Icon
          source={photo.remoteUrl ? "cloud-off-outline" : "cloud-clock-outline"}
          size={28}
          color={colors.mutedText}
        />
      )}
      {uri === null && variant !== "thumbnail" && (
        <Text variant="bodyMedium" style={shared.mutedText}>
          {t(
            photo.remoteUrl
              ? "notes.photos.unavailable"
              : "notes.photos.notUploaded",
          )}
        </Text>
      )}
    </View>
  );
};
