import { screen } from "@testing-library/react-native";

import { en } from "@/i18n/en";
import { buildFitting, buildIssue, buildProject, buildRecords } from "@test/builders";
import { createFakeServices } from "@test/createFakeServices";
import { enterText, openFitting, pressButton, pressControl, renderApp } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const records = buildRecords({ fittings: [buildFitting()] });

async function openBustEntry() {
  await enterText("Search the guide", "FBA");
  await pressButton("Lines radiate from the bust");
}

async function openGuideFromNewIssue(projectRecords = records) {
  const services = await openFitting(projectRecords);
  await pressButton("Add issue");
  await pressButton(en.issues.guide.open);
  return services;
}

it("lists only the selected body area", async () => {
  await renderApp();
  await pressButton("Fit guide");

  await pressControl("radio", "Seat");

  expect(screen.getByText("Slack folds under the seat")).toBeOnTheScreen();
  expect(screen.queryByText("Front neckline stands away")).toBeNull();
});

it.each([
  ["GB", "1.3 cm"],
  ["US", "½″"],
])("shows the starting amount in region %s as %s", async (regionCode, expectedAmount) => {
  const services = createFakeServices();
  services.systemSettings.getLocales.mockReturnValue([{ languageCode: "en", regionCode }]);
  await renderApp({ services });
  await pressButton("Fit guide");

  await openBustEntry();

  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

it("starts with the project's garment type when opened from the issue editor", async () => {
  await openGuideFromNewIssue({ ...records, project: buildProject({ garmentType: "trousers" }) });

  const [firstTitle] = screen.getAllByText(/^(Waistband digs in|Front neckline stands away)$/);
  expect(firstTitle).toHaveTextContent("Waistband digs in");
});

it("adds an issue with the test to try and no alteration", async () => {
  const services = await openGuideFromNewIssue();
  await openBustEntry();

  await pressButton("Add to this fitting");
  await pressButton("Save");

  expect(await readStoredProjects(services)).toMatchObject([
    {
      issues: [
        {
          guideEntryId: "bustStrain",
          title: "Lines radiate from the bust",
          area: "bust",
          description: expect.stringContaining("Test to try: Slash a cross"),
        },
      ],
      alterations: [],
    },
  ]);
});

it("asks for the fitting when opened from the projects list", async () => {
  const services = await renderApp({ projects: [records] });
  await pressButton("Fit guide");
  await openBustEntry();

  await pressButton("Add to a fitting");
  await pressButton("Linen shift dress · Round 1");
  await pressButton("Save");

  expect(await readStoredProjects(services)).toMatchObject([
    { issues: [{ fittingId: "fitting-1", guideEntryId: "bustStrain" }] },
  ]);
});

it("links an issue back to its entry", async () => {
  await openFitting({ ...records, issues: [buildIssue({ guideEntryId: "bustStrain" })] });
  await pressButton("Drag lines below the bust");

  await pressButton(en.issues.guide.openEntry);

  expect(screen.getByText(/^Make a full bust adjustment/)).toBeOnTheScreen();
});
