import type { Camera, Documents } from "@app/device/services";
import { drawSitePicture, SCENE_NAMES } from "../demo/pictures";
import { createRandom } from "../demo/random";
import { readBlob } from "./browserFiles";

const CAMERA_SIZE = { width: 2000, height: 1500 };

const random = createRandom(Date.now() % 1_000);

const chooseFiles = (accept: string, multiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
    });
    for (const event of ["change", "cancel"])
      input.addEventListener(event, () => {
        resolve(Array.from(input.files ?? []));
      });
    input.click();
  });

/** The camera draws a picture; the gallery is the browser's file chooser. */
export const browserCamera: Camera = {
  takePhoto: () => {
    const svg = drawSitePicture(
      random.pickItem(SCENE_NAMES),
      CAMERA_SIZE,
      Math.floor(random.getNumber(0, 1_000)),
    );
    return Promise.resolve([`data:image/svg+xml,${encodeURIComponent(svg)}`]);
  },
  pickPhotos: async (maxCount) =>
    (await chooseFiles("image/*", maxCount > 1))
      .slice(0, maxCount)
      .map((file) => URL.createObjectURL(file)),
  getInterruptedResult: () => Promise.resolve([]),
  convertToJpeg: async (uri, getSize, quality) => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const { width, height } = getSize({
      width: image.naturalWidth,
      height: image.naturalHeight,
    });
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
    return {
      width,
      height,
      uri: URL.createObjectURL(
        await canvas.convertToBlob({ type: "image/jpeg", quality }),
      ),
    };
  },
};

const downloadFile = async (path: string): Promise<void> => {
  const href = URL.createObjectURL(await readBlob(path));
  Object.assign(document.createElement("a"), {
    href,
    download: path.slice(path.lastIndexOf("/") + 1),
  }).click();
};

/** Opening or sharing a file downloads it; shared text goes to the clipboard. */
export const browserDocuments: Documents = {
  pickDocument: async (mimeTypes) => {
    const [file] = await chooseFiles(mimeTypes.join(","), false);
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          mimeType: file.type || "application/octet-stream",
          byteCount: file.size,
        }
      : null;
  },
  openFile: downloadFile,
  shareFile: downloadFile,
  shareText: (text) => navigator.clipboard.writeText(text),
};
