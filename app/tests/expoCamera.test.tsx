import { expoCamera } from "@app/device/expo/camera";
import { getDownscaledSize } from "@chalkline/common/photos/size";
import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";

const mockDeleteFile = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache/" } },
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock("expo-image-manipulator", () => {
  const image = {
    width: 1600,
    height: 1200,
    saveAsync: jest.fn(),
    release: jest.fn(),
  };
  const context = {
    resize: () => context,
    renderAsync: () => Promise.resolve(image),
    release: jest.fn(),
  };
  return {
    ImageManipulator: { manipulate: jest.fn(() => context) },
    SaveFormat: { JPEG: "jpeg" },
  };
});
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: true }),
  requestMediaLibraryPermissionsAsync: () =>
    Promise.resolve({ granted: false }),
  launchCameraAsync: () =>
    Promise.resolve({ assets: [{ uri: "file:///cache/photo.jpg" }] }),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

const convertPhoto = (uri) =>
  expoCamera.convertToJpeg(uri, getDownscaledSize, 0.7);

it.each([
  [28, "denied"],
  [29, ["file:///cache/photo.jpg"]],
])(
  "without the storage permission, the camera of Android API %i gives %j",
  async (apiLevel, expectedResult) => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);

    expect(await expoCamera.takePhoto()).toEqual(expectedResult);
  },
);

it("decodes a photo within the size limit", async () => {
  await convertPhoto("file:///cache/photo.jpg");

  expect(jest.mocked(ImageManipulator).manipulate.mock.calls).toEqual([
    ["file:///cache/photo.jpg", { maxWidth: 1600, maxHeight: 1600 }],
  ]);
});

it("deletes a picker's copy after converting it", async () => {
  await convertPhoto("file:///cache/photo.jpg");

  expect(mockDeleteFile).toHaveBeenCalledWith("file:///cache/photo.jpg");
});

it("keeps a source outside the cache", async () => {
  await convertPhoto("file:///documents/pending/photo.jpg");

  expect(mockDeleteFile).not.toHaveBeenCalled();
});
