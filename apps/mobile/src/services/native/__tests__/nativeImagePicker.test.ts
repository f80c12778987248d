import * as ExpoImagePicker from "expo-image-picker";

import { nativeImagePicker } from "../nativeImagePicker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ExpoImagePicker);
const URIS = ["file:///cache/ImagePicker/1.heic", "file:///cache/ImagePicker/2.png"];
const PICKED_RESULT = { canceled: false, assets: URIS.map((uri) => ({ uri })) };

beforeEach(() => jest.resetAllMocks());

describe.each([
  ["camera", picker.requestCameraPermissionsAsync, picker.launchCameraAsync],
  ["library", picker.requestMediaLibraryPermissionsAsync, picker.launchImageLibraryAsync],
] as const)("%s", (source, requestPermission, launchPicker) => {
  beforeEach(() => requestPermission.mockResolvedValue({ granted: true }));

  it("returns the picked images in order", async () => {
    launchPicker.mockResolvedValue(PICKED_RESULT);

    expect(await nativeImagePicker.pickImages(source)).toEqual({ status: "granted", uris: URIS });
  });

  it("returns no image when the picker is cancelled", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeImagePicker.pickImages(source)).toEqual({ status: "granted", uris: [] });
  });

  it("does not open when its permission is denied", async () => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await nativeImagePicker.pickImages(source)).toEqual({ status: "denied" });
    expect(launchPicker).not.toHaveBeenCalled();
  });

  it("reports a permission that the picker itself is refused as denied", async () => {
    launchPicker.mockRejectedValue(
      Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" })
    );

    expect(await nativeImagePicker.pickImages(source)).toEqual({ status: "denied" });
  });

  it("rejects when the picker fails", async () => {
    launchPicker.mockRejectedValue(new Error("Failed to write a file"));

    await expect(nativeImagePicker.pickImages(source)).rejects.toThrow("Failed to write a file");
  });
});

it.each([
  [PICKED_RESULT, URIS],
  [{ code: "ERR_FAILED_TO_PICK_MEDIA", message: "" }, []],
  [null, []],
])("converts the pending result %j", async (pendingResult, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await nativeImagePicker.getPendingImageUris()).toEqual(expectedUris);
});
