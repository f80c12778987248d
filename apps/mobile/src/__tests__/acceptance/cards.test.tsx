import { buildFabric, buildFitting, buildIssue, buildProject, buildRecords } from "@test/builders";
import { openCardBuilder } from "@test/cardBuilder";
import { pressButton, pressControl } from "@test/renderApp";

it("copies text without fabric rows when hideFabric is on", async () => {
  const { clipboard } = await openCardBuilder(
    buildRecords({
      project: buildProject({ fabrics: [buildFabric({ name: "Voile", fiber: "Cotton" })] }),
      fittings: [buildFitting()],
      issues: [buildIssue()],
    })
  );

  await pressControl("switch", "Hide fabric details");
  await pressButton("Copy text");

  expect(clipboard.text).toContain("Drag lines below the bust");
  expect(clipboard.text).not.toMatch(/Fabric|Voile|Cotton/);
});
