import { screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { readImageSize, readQuadrantColors } from "@test/images";
import { listMetadataSegments, TAGGED_PHOTO_PATH } from "@test/jpegMetadata";
import { dragOnCanvas } from "@test/photoEditorDriver";
import { openPhotoSources } from "@test/photoScreens";
import { pressButton, pressControl } from "@test/renderApp";

it("uploads a masked photo with its mask and without EXIF data", async () => {
  const services = await openPhotoSources();
  const fetchSpy = jest.spyOn(services.apiTransport, "fetch");
  services.imagePicker.images = [readFileSync(TAGGED_PHOTO_PATH)];
  await pressButton("Take a photo");
  await pressButton("Edit photo 1");
  await pressControl("radio", "Hide face");
  await dragOnCanvas({ x: 0, y: 0 }, { x: 150, y: 200 });
  await pressButton("Save");
  await screen.findByText("Photo saved");
  await pressButton("Save");

  await pressButton("Request review");
  await screen.findByRole("checkbox", { name: /^Photo 1/, checked: true });
  await pressButton("Send");

  await waitFor(() => expect(services.apiTransport.quota.used).toBe(1));
  const [request] = fetchSpy.mock.calls.find(([{ method }]) => method === "POST");
  const upload = new Uint8Array(await (await request.formData()).get("photos").arrayBuffer());
  expect(readImageSize(upload)).toEqual({ width: 900, height: 1200 });
  expect(readQuadrantColors(upload).map((color) => color === "mask")).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(listMetadataSegments(upload)).toEqual([]);
});
