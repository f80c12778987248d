import { screen } from "@testing-library/react-native";

import { buildRecords } from "@test/builders";
import { pressButton, renderApp } from "@test/renderApp";

it.each([
  ["Yes, it is saved", 1],
  ["Not yet", 0],
])(
  "after a share of unknown result, the answer %j shows %d backup dates",
  async (answer, expectedCount) => {
    const services = await renderApp({ projects: [buildRecords()] });
    jest.spyOn(services.shareSheet, "shareFiles").mockResolvedValue("unknown");
    await pressButton("Settings");
    await pressButton("Back up with photos");
    await pressButton("Create backup");

    await pressButton(answer);

    expect(screen.queryAllByText(/8 Jan 2027/)).toHaveLength(expectedCount);
  }
);
