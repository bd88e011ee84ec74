import type { Camera } from "@app/device/services";
import sharp from "sharp";
import { createJpeg } from "../testing/notes";
import type { DeviceDirectories } from "./nodeFiles";

/** `neverReturns` stands for a camera behind which the app is ended. */
type PickerResult = Uint8Array[] | "denied" | "neverReturns";

export interface StubCamera extends Camera {
  /** Each picker call takes the first result; with none queued, it gives one plain photo. */
  queuedResults: PickerResult[];
  interruptedImages: Uint8Array[];
  openCount: number;
}

export const createStubCamera = ({
  writeCacheFile,
}: DeviceDirectories): StubCamera => {
  const openPicker = async (): Promise<string[] | "denied"> => {
    camera.openCount += 1;
    const result = camera.queuedResults.shift() ?? [await createJpeg()];
    if (result === "neverReturns") return new Promise(() => undefined);
    return result === "denied"
      ? result
      : Promise.all(result.map(writeCacheFile));
  };

  const camera: StubCamera = {
    queuedResults: [],
    interruptedImages: [],
    openCount: 0,
    takePhoto: openPicker,
    pickPhotos: openPicker,
    getInterruptedResult: () =>
      Promise.all(camera.interruptedImages.splice(0).map(writeCacheFile)),
    convertToJpeg: async (uri, getSize, quality) => {
      const size = getSize((await sharp(uri).metadata()).autoOrient);
      const bytes = await sharp(uri)
        .autoOrient()
        .resize({ ...size, fit: "fill" })
        .jpeg({ quality: quality * 100 })
        .toBuffer();
      return { ...size, uri: await writeCacheFile(bytes) };
    },
  };
  return camera;
};
