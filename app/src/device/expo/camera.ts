import { MAX_PHOTO_EDGE_PX } from "@chalkline/common/schemas/limits";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import type { Camera } from "../services";

const ANDROID_10_API_LEVEL = 29;

const getUris = (result: ImagePicker.ImagePickerResult): string[] =>
  result.assets?.map(({ uri }) => uri) ?? [];

/** Before Android 10, `launchCameraAsync` also rejects without the storage permission. */
const requestCameraPermissions = async (): Promise<boolean> => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const needsStorage =
    Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
  if (!granted || !needsStorage) return granted;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
};

const convertToJpeg: Camera["convertToJpeg"] = async (
  uri,
  getSize,
  quality,
) => {
  // The bounds apply during decoding; a whole 50-megapixel bitmap takes 200 MB.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
  });
  // Decoding applies the EXIF orientation, which the picker's sizes may not reflect.
  const decoded = await context.renderAsync();
  const resized = await context
    .resize(getSize({ width: decoded.width, height: decoded.height }))
    .renderAsync();
  try {
    const jpeg = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    // A source in the cache is a picker's full-size copy, which nothing else deletes.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    return jpeg;
  } finally {
    for (const nativeObject of [resized, decoded, context])
      nativeObject.release();
  }
};

export const expoCamera: Camera = {
  takePhoto: async () =>
    (await requestCameraPermissions())
      ? getUris(
          await ImagePicker.launchCameraAsync({
            mediaTypes: "images",
            quality: 1,
          }),
        )
      : "denied",
  // The system's photo picker needs no permission on either platform.
  pickPhotos: async (maxCount) =>
    getUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        quality: 1,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  getInterruptedResult: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? getUris(result) : [];
  },
  convertToJpeg,
};
