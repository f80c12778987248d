import { Asset, requestPermissionsAsync } from "expo-media-library";

import { nativePhotoLibrary } from "../nativePhotoLibrary";

jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));

const URIS = ["file:///cache/1.png", "file:///cache/2.png"];

beforeEach(() => {
  jest.mocked(Asset.create).mockReset();
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
});

it("asks for write-only permission", async () => {
  await nativePhotoLibrary.saveImages(URIS);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

it("creates one asset per image, in order", async () => {
  expect(await nativePhotoLibrary.saveImages(URIS)).toBe("saved");
  expect(jest.mocked(Asset.create).mock.calls.flat()).toEqual(URIS);
});

it("creates no asset when permission is denied", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await nativePhotoLibrary.saveImages(URIS)).toBe("denied");
  expect(Asset.create).not.toHaveBeenCalled();
});

it("rejects when an asset cannot be created", async () => {
  jest.mocked(Asset.create).mockRejectedValue(new Error("no space left"));

  await expect(nativePhotoLibrary.saveImages(URIS)).rejects.toThrow("no space left");
});
