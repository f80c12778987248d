import { buildFitting, buildPhoto, buildRecords } from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { pressButton } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

export function buildFittingRecords(photoCount = 0) {
  return buildRecords({
    fittings: [buildFitting({ notes: "Pulls when I reach forward" })],
    photos: Array.from({ length: photoCount }, (_, index) =>
      buildPhoto({ id: `photo-${index + 1}`, faceHidden: true })
    ),
  });
}

export async function readReviews(services: FakeServices) {
  const [{ reviews }] = await readStoredProjects(services);
  return reviews;
}

export async function sendDefaultSelection() {
  await pressButton("Request review");
  await pressButton("Send");
}
