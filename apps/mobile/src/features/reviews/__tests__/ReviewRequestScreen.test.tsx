import { screen } from "@testing-library/react-native";

import { buildIssue } from "@test/builders";
import { doubleTapButton, openFitting, pressButton, pressControl } from "@test/renderApp";

import { buildFittingRecords, readReviews, sendDefaultSelection } from "./reviewSteps";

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

it("omits a photo whose file is missing", async () => {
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

  await doubleTapButton("Send");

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
