import { ImageManipulator } from "expo-image-manipulator";

import { UnreadableImageError } from "../../imageConverter";
import { nativeImageConverter } from "../nativeImageConverter";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const { normalizeImage } = nativeImageConverter;

function mockManipulator(width = 60, height = 80) {
  const saveAsync = jest.fn(async ({ format }) => ({ uri: `file:///cache/upright.${format}` }));
  const releaseImage = jest.fn();
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: releaseImage })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, saveAsync, releaseImage };
}

it.each([
  [8000, 6000, [[{ width: 2560 }]]],
  [6000, 8000, [[{ height: 2560 }]]],
  [2560, 1920, []],
])("resizes %ix%i with the calls %j", async (width, height, expectedCalls) => {
  const { context } = mockManipulator(width, height);

  await normalizeImage("file:///photo.jpg", 2560);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it.each([
  ["HEIC", "jpeg"],
  ["jpeg", "jpeg"],
  ["png", "png"],
  ["webp", "png"],
])("converts a %s file to %s", async (extension, expectedFormat) => {
  mockManipulator();

  expect(await normalizeImage(`file:///photo.${extension}`, 2560)).toBe(
    `file:///cache/upright.${expectedFormat}`
  );
});

it("releases the full image, the resized image and the context", async () => {
  const { context, releaseImage } = mockManipulator(8000, 6000);

  await normalizeImage("file:///photo.jpg", 2560);

  expect(releaseImage).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it("reports a failed decode as an unreadable image", async () => {
  mockManipulator().context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));

  await expect(normalizeImage("file:///photo.jpg", 2560)).rejects.toThrow(UnreadableImageError);
});

it("propagates the error of a failed write", async () => {
  const writeError = new Error("No space left on device");
  mockManipulator().saveAsync.mockRejectedValue(writeError);

  await expect(normalizeImage("file:///photo.jpg", 2560)).rejects.toBe(writeError);
});
