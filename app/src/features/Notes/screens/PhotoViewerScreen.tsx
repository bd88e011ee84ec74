import type { StackScreenProps } from "@app/app/routes";
import { IconButton } from "@app/components/IconButton";
import { useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Size } from "@chalkline/common/photos/size";
import { getNotePhotos } from "@chalkline/common/rules/noteState";
import { DARK_COLORS } from "@chalkline/common/theme/colors";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { ZoomablePhoto } from "../components/photos/ZoomablePhoto";
import { usePhotoStyles } from "../styles/usePhotoStyles";

export const PhotoViewerScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"PhotoViewer">): ReactNode => {
  const { t } = useTranslation();
  const styles = usePhotoStyles();
  const shared = useSharedStyles();
  const photos = getNotePhotos(
    useReplica((state) => state.records),
    params.noteId,
  );
  const windowSize = useWindowDimensions();
  const [bounds, setBounds] = useState<Size>(windowSize);
  const [initialIndex] = useState(
    Math.max(
      0,
      photos.findIndex(({ id }) => id === params.photoId),
    ),
  );
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const caption = photos[currentIndex]?.caption;

  return (
    <SafeAreaView style={styles.viewer}>
      <StatusBar style="light" />
      <View style={styles.viewerHeader}>
        <IconButton
          icon="close"
          color={DARK_COLORS.text}
          label={t("common.close")}
          onPress={() => {
            navigation.goBack();
          }}
        />
        <Text variant="titleMedium" style={styles.viewerText}>
          {t("notes.photos.position", {
            number: currentIndex + 1,
            total: photos.length,
          })}
        </Text>
      </View>
      <View
        style={shared.fill}
        onLayout={({ nativeEvent }) => {
          setBounds(nativeEvent.layout);
        }}
      >
        <FlatList
          horizontal
          pagingEnabled
          data={photos}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: bounds.width,
            offset: bounds.width * index,
          })}
          onScroll={({ nativeEvent }) => {
            setCurrentIndex(
              Math.round(nativeEvent.contentOffset.x / bounds.width),
            );
          }}
          renderItem={({ item }) => (
            <ZoomablePhoto
              photo={item}
              bounds={bounds}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        {caption && (
          <Text variant="bodyLarge" style={styles.viewerCaption}>
            {caption}
          </Text>
        )}
      </View>
    </SafeAreaView>
  );
};
