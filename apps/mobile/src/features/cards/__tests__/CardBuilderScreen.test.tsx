import { screen, waitFor, within } from "@testing-library/react-native";

import {
  buildCard,
  buildFitting,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
} from "@test/builders";
import { listCacheFileNames } from "@test/cacheFiles";
import { emitCaptureEvent, openCardBuilder, startImageExport } from "@test/cardBuilder";
import { flushTasks, openProject, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const records = buildRecords({
  project: buildProject({ wearerName: "Client A" }),
  fittings: [buildFitting({ notes: "Client A wants more ease." })],
  issues: [buildIssue(), buildIssue({ id: "issue-2", title: "Hem dips" })],
});
const recordsWithPhoto = { ...records, photos: [buildPhoto()] };

async function readStoredCards(services: Parameters<typeof readStoredProjects>[0]) {
  const [{ cards }] = await readStoredProjects(services);
  return cards;
}

describe("settings", () => {
  it("enlarges a Chinese card while the interface stays English", async () => {
    await openCardBuilder(records);

    await pressControl("radio", "中文");
    await pressButton("Enlarge page 1");

    expect(screen.getByText("由 Basteline 制作")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
  });

  it("omits an issue that the user deselects", async () => {
    const { clipboard } = await openCardBuilder(records);

    await pressButton(/^Issues, changes and photos/);
    await pressControl("checkbox", /^Hem dips/);
    await pressButton("Done");
    await pressButton("Copy text");

    expect(clipboard.text).toContain("Drag lines below the bust");
    expect(clipboard.text).not.toContain("Hem dips");
  });

  it("disables the actions and says why when the card is empty", async () => {
    await openCardBuilder(records);

    await pressButton(/^Issues, changes and photos/);
    await pressButton("Select none: Issues");
    await pressButton("Done");

    expect(screen.getByText(/^No issue, change or photo is selected/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
  });

  it("warns when a photo without a hidden face is put on a community card", async () => {
    await openCardBuilder(recordsWithPhoto);
    await pressControl("radio", "Community");

    await pressButton(/^Issues, changes and photos/);
    await pressControl("checkbox", /^Photo 1/);
    await pressButton("Done");

    expect(screen.getByText("1 photo on this card has no hidden face.")).toBeOnTheScreen();
  });

  it("warns when the notes on a community card name the wearer", async () => {
    await openCardBuilder(records);
    await pressControl("radio", "Community");

    await pressControl("switch", "Hide private notes");

    expect(screen.getByText(/mention “Client A”/)).toBeOnTheScreen();
  });
});

describe("stored cards", () => {
  it("stores one card when the same card is copied and then saved", async () => {
    const services = await openCardBuilder(records);

    await pressButton("Copy text");
    await startImageExport("Save image");

    expect(await readStoredCards(services)).toMatchObject([{ issueIds: ["issue-1", "issue-2"] }]);
  });

  it("stores a card that is shared", async () => {
    const services = await openCardBuilder(records);

    await startImageExport("Share");

    await waitFor(async () => expect(await readStoredCards(services)).toHaveLength(1));
  });

  it("reopens a card with its stored settings", async () => {
    const card = buildCard({ audience: "customer", language: "zh", issueIds: ["issue-2"] });
    const { clipboard } = await openProject({ ...records, cards: [card] });

    await pressButton(/^Card for a customer/);
    await pressButton("Copy text");

    expect(clipboard.text).toMatch(/\n\n待解决\n- Hem dips$/);
  });
});

describe("images", () => {
  it("saves an image 1080 px wide", async () => {
    const { viewCapture, photoLibrary } = await openCardBuilder(records);
    const captureView = jest.spyOn(viewCapture, "captureView");

    await startImageExport("Save image");

    const [[, size, uri]] = captureView.mock.calls;
    expect(size).toEqual({ width: 1080, height: 1800 });
    expect(photoLibrary.saveImages).toHaveBeenCalledWith([uri]);
  });

  it("exempts all text on a page from the phone's font scale", async () => {
    const markers = [{ id: "marker-1", n: 1, x: 0.5, y: 0.5, label: "Fold" }];
    await openCardBuilder({ ...records, photos: [buildPhoto({ markers })] });

    await pressButton("Enlarge page 1");

    const texts = within(screen.getByTestId("card-page")).getAllByText(/./);
    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });

  it.each(["display", "error"] as const)("waits for a photo's %s event", async (eventName) => {
    const { photoLibrary } = await openCardBuilder(recordsWithPhoto);
    await startImageExport("Save image");
    expect(photoLibrary.saveImages).not.toHaveBeenCalled();

    await emitCaptureEvent("card-photo", eventName);

    expect(photoLibrary.saveImages).toHaveBeenCalledTimes(1);
  });

  it("leaves no file in the cache after saving", async () => {
    const services = await openCardBuilder(records);

    await startImageExport("Save image");

    expect(screen.getByText("Image saved to your photos")).toBeOnTheScreen();
    expect(await listCacheFileNames(services)).toEqual([]);
  });

  it("keeps shared files for the receiving app until the builder closes", async () => {
    const services = await openCardBuilder(records);
    await startImageExport("Share");
    await waitFor(() => expect(screen.getByRole("button", { name: "Share" })).toBeEnabled());
    expect(await listCacheFileNames(services)).toHaveLength(1);

    screen.unmount();
    await flushTasks();

    expect(await listCacheFileNames(services)).toEqual([]);
  });

  it("links to the system settings when saving is denied", async () => {
    const { photoLibrary, systemSettings } = await openCardBuilder(records);
    jest.spyOn(photoLibrary, "saveImages").mockResolvedValue("denied");

    await startImageExport("Save image");
    await pressButton("Open Settings");

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it("leaves no error, card or file when sharing is cancelled", async () => {
    const services = await openCardBuilder(records);
    jest.spyOn(services.shareSheet, "shareFiles").mockResolvedValue("cancelled");

    await startImageExport("Share");

    expect(services.shareSheet.shareFiles).toHaveBeenCalled();
    expect(screen.queryByRole("alert")).toBeNull();
    expect(await readStoredCards(services)).toEqual([]);
    expect(await listCacheFileNames(services)).toEqual([]);
  });

  it("reports a failed capture and allows another attempt", async () => {
    const { viewCapture } = await openCardBuilder(records);
    jest.spyOn(viewCapture, "captureView").mockRejectedValue(new Error("no space left"));

    await startImageExport("Save image");

    expect(screen.getByText(/^The image could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save image" })).toBeEnabled();
  });
});
