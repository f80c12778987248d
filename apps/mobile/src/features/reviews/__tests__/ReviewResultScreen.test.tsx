import { act, screen } from "@testing-library/react-native";

import { completeReview } from "@/domain/reviews";
import { buildReview } from "@test/builders";
import { createJsonResponse, deferNextReview, REVIEW_CONTENT } from "@test/fakes/fakeApiTransport";
import { dismissTopScreen, openFitting, pressButton, pressControl } from "@test/renderApp";

import { buildFittingRecords, readReviews, sendDefaultSelection } from "./reviewSteps";

describe("pending review", () => {
  async function sendDeferredReview() {
    const services = await openFitting(buildFittingRecords());
    const { request, sendReply } = deferNextReview(services.apiTransport);
    await sendDefaultSelection();
    return { services, request: await request, sendReply };
  }

  it("has its request aborted by Cancel", async () => {
    const { request } = await sendDeferredReview();

    await pressButton("Cancel");

    expect(request.signal.aborted).toBe(true);
  });

  it("is removed by Cancel", async () => {
    const { services } = await sendDeferredReview();

    await pressButton("Cancel");

    expect(await readReviews(services)).toEqual([]);
  });

  it("is announced by a toast when it completes after its screen was closed", async () => {
    const { sendReply } = await sendDeferredReview();
    await dismissTopScreen();

    await act(async () => sendReply());

    expect(await screen.findByText("Your fit review is ready")).toBeOnTheScreen();
  });

  it("is failed by the next launch", async () => {
    await openFitting({ ...buildFittingRecords(), reviews: [buildReview({ status: "pending" })] });

    await pressButton(/^Fit review/);

    expect(await screen.findByText("The review was interrupted")).toBeOnTheScreen();
  });
});

describe("failed review", () => {
  async function sendFailingNotesReview() {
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
    await sendFailingNotesReview();

    await pressButton("Retry");

    expect(await screen.findByRole("checkbox", { name: /^Notes/ })).toBeChecked();
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
  });

  it("is replaced by its retry", async () => {
    const services = await sendFailingNotesReview();
    await pressButton("Retry");

    await pressButton("Send");

    await screen.findByText("Possible issues");
    expect(await readReviews(services)).toMatchObject([{ status: "done", sentFields: ["notes"] }]);
  });

  async function sendReviewAboveQuota() {
    const services = await openFitting(buildFittingRecords());
    await pressButton("Request review");
    await screen.findByText("10 left today");
    services.apiTransport.quota.used = 10;
    await pressButton("Send");
  }

  it("shows a quota of 0 and the reset time after status 429", async () => {
    await sendReviewAboveQuota();

    expect(await screen.findByText("0 left today")).toBeOnTheScreen();
    expect(screen.getByText(/^The limit resets \w+ at \d\d:\d\d/)).toBeOnTheScreen();
  });

  it("disables Send on Retry after status 429", async () => {
    await sendReviewAboveQuota();

    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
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
