import { screen } from "@testing-library/react-native";

import { buildFitting, buildRecords } from "@test/builders";
import { dismissTopScreen, openFitting, pressButton } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

it("shows 2 open issues on the fitting when 2 of 3 suggestions are accepted", async () => {
  await openFitting(buildRecords({ fittings: [buildFitting()] }));
  await pressButton("Request review");
  await pressButton("Send");

  await pressButton("Accept: Too little room at the bust");
  await pressButton("Accept: Front armhole gapes");
  await dismissTopScreen();

  expect(screen.getByText("Open · 2")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Too little room at the bust" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Front armhole gapes" })).toBeOnTheScreen();
});

it("disables Send and shows the reset time when 10 calls are used", async () => {
  const services = await openFitting(buildRecords({ fittings: [buildFitting()] }));
  services.apiTransport.quota.used = 10;
  services.apiTransport.quota.resetsAt = new Date(2027, 0, 9, 8).toISOString();

  await pressButton("Request review");

  expect(await screen.findByText(/The limit resets \w+ at 08:00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("shows No connection, stores nothing and keeps the quota when sending offline", async () => {
  const services = await openFitting(buildRecords({ fittings: [buildFitting()] }));
  await pressButton("Request review");
  services.connectivity.isOffline.mockResolvedValue(true);

  await pressButton("Send");

  expect(screen.getByRole("alert", { name: /^No connection/ })).toBeOnTheScreen();
  expect(services.apiTransport.quota.used).toBe(0);
  expect(await readStoredProjects(services)).toMatchObject([{ reviews: [] }]);
});
