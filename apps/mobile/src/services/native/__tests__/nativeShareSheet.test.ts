import { Platform } from "react-native";
import Share from "react-native-share";

import { nativeShareSheet } from "../nativeShareSheet";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

const URIS = ["file:///cache/1.png", "file:///cache/2.png"];

afterEach(() => jest.restoreAllMocks());

it("passes every file and asks the library not to reject on cancel", async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: "" });

  await nativeShareSheet.shareFiles(URIS, "image/png");

  expect(Share.open).toHaveBeenCalledWith({ urls: URIS, type: "image/png", failOnCancel: false });
});

it.each([
  ["ios", true, "shared"],
  ["ios", false, "cancelled"],
  ["android", true, "shared"],
  ["android", false, "unknown"],
] as const)("on %s reports success=%s as %s", async (platform, success, expectedResult) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.mocked(Share.open).mockResolvedValue({ success, message: "" });

  expect(await nativeShareSheet.shareFiles(URIS, "image/png")).toBe(expectedResult);
});

it("rejects when the share activity fails", async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error("activityError"));

  await expect(nativeShareSheet.shareFiles(URIS, "image/png")).rejects.toThrow("activityError");
});
