import { Platform, type View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createMemoryFileSystem } from "@test/fakes/memoryFileSystem";

import { createNativeViewCapture } from "../nativeViewCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1080, height: 1944 };
const PNG_BYTES = new Uint8Array([137, 80, 78, 71]);
const CAPTURE_PATH = "/tmp/ReactNative/capture.png";
const CAPTURE_URI = `file://${CAPTURE_PATH}`;
const DESTINATION_URI = "file:///cache/cards/card.png";

afterEach(() => jest.restoreAllMocks());

describe.each([
  ["ios", CAPTURE_PATH, { useRenderInContext: true }],
  ["android", CAPTURE_URI, SIZE],
] as const)("on %s", (platform, captureResult, expectedOptions) => {
  let fileSystem: ReturnType<typeof createMemoryFileSystem>;
  const captureView = () =>
    createNativeViewCapture(fileSystem).captureView(VIEW, SIZE, DESTINATION_URI);

  beforeEach(async () => {
    jest.replaceProperty(Platform, "OS", platform);
    jest.mocked(captureRef).mockResolvedValue(captureResult);
    jest.mocked(releaseCapture).mockClear();
    fileSystem = createMemoryFileSystem();
    await fileSystem.writeFile(CAPTURE_URI, PNG_BYTES);
  });

  it(`captures with the options ${JSON.stringify(expectedOptions)}`, async () => {
    await captureView();

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, expectedOptions);
  });

  it("moves the capture to destinationUri", async () => {
    await captureView();

    expect(await fileSystem.readBytes(DESTINATION_URI)).toEqual(PNG_BYTES);
    expect(releaseCapture).toHaveBeenCalledWith(captureResult);
  });

  it("releases the capture when the write fails", async () => {
    jest.spyOn(fileSystem, "writeFile").mockRejectedValue(new Error("no space left"));

    await expect(captureView()).rejects.toThrow("no space left");
    expect(releaseCapture).toHaveBeenCalledWith(captureResult);
  });
});
