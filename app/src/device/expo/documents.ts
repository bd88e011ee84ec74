import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Documents } from "../services";
import { getDocumentFile } from "./files";

const shareFile: Documents["shareFile"] = (path, mimeType) =>
  shareAsync(getDocumentFile(path).uri, { mimeType });

export const expoDocuments: Documents = {
  pickDocument: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? "application/octet-stream",
      byteCount: new File(asset.uri).size,
    };
  },
  openFile: async (path, mimeType) => {
    const file = getDocumentFile(path);
    // With no viewer for the type, the share sheet lets the user choose an app.
    if (await file.canPreview({ mimeType })) await file.preview({ mimeType });
    else await shareFile(path, mimeType);
  },
  shareFile,
  shareText: async (message) => {
    await Share.share({ message });
  },
};
