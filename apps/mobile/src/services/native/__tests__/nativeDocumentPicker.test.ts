import { getDocumentAsync } from "expo-document-picker";

import { nativeDocumentPicker } from "../nativeDocumentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns the URI of the copy in the cache", async () => {
  const uri = "file:///cache/DocumentPicker/1.zip";
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });

  expect(await nativeDocumentPicker.pickDocument()).toBe(uri);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
});

it("returns null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

it("rejects when the file cannot be copied", async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error("ENOSPC"));

  await expect(nativeDocumentPicker.pickDocument()).rejects.toThrow("ENOSPC");
});
