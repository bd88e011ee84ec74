import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { Camera } from "../services";

const getUris = (result: ImagePicker.ImagePickerResult): string[] =>
  result.assets?.map(({ uri }) => uri) ?? [];

export const expoCamera: Camera = {
  takePhoto: async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted
      ? getUris(
          await ImagePicker.launchCameraAsync({
            mediaTypes: "images",
            quality: 1,
          }),
        )
      : "denied";
  },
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
  convertToJpeg: async (uri, getSize, quality) => {
    // Decoding applies the EXIF orientation, which the picker's sizes may not reflect.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const resized = await context
      .resize(getSize({ width: original.width, height: original.height }))
      .renderAsync();
    try {
      return await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
    } finally {
      for (const nativeObject of [resized, original, context])
        nativeObject.release();
    }
  },
};
