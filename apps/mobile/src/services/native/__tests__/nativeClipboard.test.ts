import { setStringAsync } from "expo-clipboard";

import { nativeClipboard } from "../nativeClipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

it("copies the text unchanged", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await nativeClipboard.copyText("Add ⅝″ <each side>");

  expect(setStringAsync).toHaveBeenCalledWith("Add ⅝″ <each side>");
});

it("rejects when the clipboard refuses the text", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(nativeClipboard.copyText("Hem")).rejects.toThrow("refused text of length 3");
});
