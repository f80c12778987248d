import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import { buildFitting, buildRecords } from "@test/builders";
import { deferNextReview } from "@test/fakes/fakeApiTransport";
import { createSolidJpeg } from "@test/images";
import {
  flushTasks,
  openFitting,
  openProject,
  pressButton,
  pressControl,
  remountApp,
} from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

it("saves the reply to a review from before a remount beside later edits", async () => {
  const services = await openFitting(buildRecords({ fittings: [buildFitting()] }));
  const review = deferNextReview(services.apiTransport);
  await pressButton("Request review");
  await pressButton("Send");
  await remountApp();
  await pressButton("Linen shift dress");
  await pressButton("Round 1");
  await pressControl("radio", "4 stars");

  review.sendReply();
  await flushTasks();

  expect(await readStoredProjects(services)).toMatchObject([
    { fittings: [{ rating: 4 }], reviews: [{ status: "done" }] },
  ]);
});

it("saves the photo of a camera that was open during a remount", async () => {
  const services = await openProject(buildRecords());
  const uri = `${getCacheDirectoryUri(services.fileSystem, "ImagePicker")}pending.jpg`;
  await services.fileSystem.writeFile(uri, createSolidJpeg(60, 80));
  jest.spyOn(services.imagePicker, "pickImages").mockReturnValue(new Promise(() => {}));
  jest.spyOn(services.imagePicker, "getPendingImageUris").mockResolvedValue([uri]);
  await pressButton("New fitting");
  await pressButton("Add photo");
  await pressButton("Take a photo");

  await remountApp();
  await pressButton("Save");

  const [{ photos }] = await readStoredProjects(services);
  expect(photos).toHaveLength(1);
});
