import { act, fireEvent, screen } from "@testing-library/react-native";

import { completeReview } from "@/domain/reviews";
import { buildFitting, buildIssue, buildPhoto, buildRecords, buildReview } from "@test/builders";
import type { FakeServices } from "@test/createFakeServices";
import { createJsonResponse, deferNextReview, REVIEW_CONTENT } from "@test/fakes/fakeApiTransport";
import { openFitting, pressButton, pressControl } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

function buildFittingRecords(photoCount = 0) {
  return buildRecords({
    fittings: [buildFitting({ notes: "Pulls when I reach forward" })],
    photos: Array.from({ length: photoCount }, (_, index) =>
      buildPhoto({ id: `photo-${index + 1}`, faceHidden: true })
    ),
  });
}

async function readReviews(services: FakeServices) {
  const [{ reviews }] = await readStoredProjects(services);
  return reviews;
}

async function sendDefaultSelection() {
  await pressButton("Request review");
  await pressButton("Send");
}

describe("request sheet", () => {
  it("names the provider in the notice", async () => {
    await openFitting(buildFittingRecords());

    await pressButton("Request review");

    expect(await screen.findByText(/sent to Sample AI, an outside AI service/)).toBeOnTheScreen();
  });

  it("disables Send when nothing is selected", async () => {
    await openFitting(buildFittingRecords());
    await pressButton("Request review");

    await pressControl("checkbox", /^Garment and size/);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("disables Send when the selected text exceeds the server's limit", async () => {
    const description = "褶".repeat(20_000);
    const issues = ["1", "2", "3", "4", "5"].map((id) => buildIssue({ id, description }));
    await openFitting({ ...buildFittingRecords(), issues });

    await pressButton("Request review");

    expect(await screen.findByText(/^That is too much text/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("keeps Send enabled when the quota is unknown", async () => {
    const services = await openFitting(buildFittingRecords());
    jest.spyOn(services.apiTransport, "handleQuota").mockRejectedValue(new Error("fetch failed"));

    await pressButton("Request review");

    await screen.findByText("Count unknown");
    expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
  });

  it("refuses a fifth photo with an explanation", async () => {
    await openFitting(buildFittingRecords(5));
    await pressButton("Request review");

    await pressControl("checkbox", "Photo 5");

    expect(screen.getByRole("checkbox", { name: "Photo 5" })).not.toBeChecked();
    expect(screen.getByText(/^You can send 4 photos/)).toBeOnTheScreen();
  });

  it("leaves out a photo whose file is missing", async () => {
    const services = await openFitting(buildFittingRecords(2));
    await services.photoFiles.deleteFiles(["photo-1.jpg"]);
    await pressButton("Request review");
    await screen.findByRole("checkbox", { name: "Photo 1", disabled: true });

    await pressButton("Send");

    await screen.findByText("Possible issues");
    expect(await readReviews(services)).toMatchObject([{ sentPhotoIds: ["photo-2"] }]);
  });

  it("makes one request for a double tap on Send", async () => {
    const services = await openFitting(buildFittingRecords());
    await pressButton("Request review");
    const sendButton = screen.getByRole("button", { name: "Send" });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText("Possible issues");
    expect(services.apiTransport.quota.used).toBe(1);
  });

  it("makes no request when the pending review cannot be stored", async () => {
    const services = await openFitting(buildFittingRecords());
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk is full"));

    await sendDefaultSelection();

    await screen.findByText(/^Could not save/);
    expect(services.apiTransport.quota.used).toBe(0);
  });
});

describe("pending review", () => {
  it("is aborted and removed by Cancel", async () => {
    const services = await openFitting(buildFittingRecords());
    const deferredReview = deferNextReview(services.apiTransport);
    await sendDefaultSelection();
    const request = await deferredReview.request;

    await pressButton("Cancel");

    expect(request.signal.aborted).toBe(true);
    expect(await readReviews(services)).toEqual([]);
  });

  it("is failed by the next launch", async () => {
    await openFitting({ ...buildFittingRecords(), reviews: [buildReview({ status: "pending" })] });

    await pressButton(/^Fit review/);

    expect(await screen.findByText("The review was interrupted")).toBeOnTheScreen();
  });
});

describe("failed review", () => {
  async function failWithNotesOnly() {
    const services = await openFitting(buildFittingRecords(1));
    jest
      .spyOn(services.apiTransport, "handleReview")
      .mockResolvedValueOnce(createJsonResponse({ code: "internal_error", message: "" }, 500));
    await pressButton("Request review");
    for (const name of [/^Photo 1/, /^Garment/, /^Notes/]) await pressControl("checkbox", name);
    await pressButton("Send");
    return services;
  }

  it("reopens the sheet with the same selection on Retry", async () => {
    await failWithNotesOnly();

    await pressButton("Retry");

    expect(await screen.findByRole("checkbox", { name: /^Notes/ })).toBeChecked();
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
  });

  it("is replaced by its retry", async () => {
    const services = await failWithNotesOnly();
    await pressButton("Retry");

    await pressButton("Send");

    await screen.findByText("Possible issues");
    expect(await readReviews(services)).toMatchObject([{ status: "done", sentFields: ["notes"] }]);
  });

  it("shows a quota of 0 and the reset time after status 429", async () => {
    const services = await openFitting(buildFittingRecords());
    await pressButton("Request review");
    await screen.findByText("10 left today");
    services.apiTransport.quota.used = 10;

    await pressButton("Send");

    expect(await screen.findByText("0 left today")).toBeOnTheScreen();
    expect(screen.getByText(/^The limit resets \w+ at \d\d:\d\d/)).toBeOnTheScreen();
  });
});

describe("finished review", () => {
  async function openFinishedReview() {
    const reviews = [
      buildReview({ status: "pending", sentFields: ["garment"], sentPhotoIds: ["photo-1"] }),
    ];
    const records = { ...buildFittingRecords(2), reviews };
    const services = await openFitting(completeReview(records, "review-1", REVIEW_CONTENT));
    await pressButton(/^Fit review/);
    return services;
  }

  it("shows what was sent", async () => {
    await openFinishedReview();

    expect(screen.getByText("Garment and size")).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "1 photo" })).toBeOnTheScreen();
  });

  it("accepts a suggestion that is edited and saved", async () => {
    await openFinishedReview();
    await pressButton("Edit: Front armhole gapes");

    await pressButton("Save");

    expect(await screen.findByText("1 of 3 accepted")).toBeOnTheScreen();
  });

  it("reopens a dismissed suggestion on Undo", async () => {
    await openFinishedReview();
    await pressButton("Dismiss: Front armhole gapes");

    await pressButton("Undo: Front armhole gapes");

    expect(screen.getByRole("button", { name: "Accept: Front armhole gapes" })).toBeOnTheScreen();
  });

  it("is deleted after a confirmation", async () => {
    const services = await openFinishedReview();
    await pressButton("More actions");
    await pressButton("Delete review");

    await pressButton("Delete");

    expect(await readReviews(services)).toEqual([]);
  });
});
