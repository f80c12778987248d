import { buildFitting, buildRecords } from "@test/builders";
import { openFitting, pressButton } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

it("adds 2 open issues to the fitting when 2 of 3 suggestions are accepted", async () => {
  const services = await openFitting(buildRecords({ fittings: [buildFitting()] }));
  await pressButton("Request review");
  await pressButton("Send");

  await pressButton("Accept: Too little room at the bust");
  await pressButton("Accept: Front armhole gapes");

  const [{ issues }] = await readStoredProjects(services);
  expect(issues).toMatchObject([
    { title: "Too little room at the bust", status: "open", fittingId: "fitting-1" },
    { title: "Front armhole gapes", status: "open", fittingId: "fitting-1" },
  ]);
});
