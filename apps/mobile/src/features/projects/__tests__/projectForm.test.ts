import { createI18n } from "@/i18n/createI18n";
import { buildFabric, buildProject } from "@test/builders";

import { createFormValues, createProjectFormSchema, type ProjectFormValues } from "../projectForm";

const schema = createProjectFormSchema(createI18n("en").t);
const defaultValues = createFormValues(buildProject());

function parseFabric(fields: Partial<ProjectFormValues["fabrics"][number]>) {
  const fabric = { id: "fabric-1", name: "", fiber: "", weight: "", stretch: "", isPrivate: false };
  return schema.safeParse({ ...defaultValues, fabrics: [{ ...fabric, ...fields }] });
}

function parseMeasurement(label: string, text: string) {
  return schema.safeParse({
    ...defaultValues,
    measurements: [{ id: "measurement-1", label, value: { text, unit: "in" } }],
  });
}

it("returns an unedited project's values unchanged", () => {
  const project = buildProject({
    fabrics: [
      buildFabric({ stretchPct: 12.5, isPrivate: true }),
      buildFabric({ stretchPct: 0 }),
      buildFabric(),
    ],
    measurements: [
      { id: "hip", label: "hipGirth", value: 42.3125, unit: "in" },
      { id: "wrist", label: "Wrist", value: 15.125, unit: "cm" },
    ],
  });

  expect({ ...project, ...schema.parse(createFormValues(project)) }).toEqual(project);
});

it.each([
  ["39 1/2", 39.5, "in"],
  ["78,5 cm", 78.5, "cm"],
  ["925mm", 92.5, "cm"],
  ["约92厘米", 92, "cm"],
])("stores the measurement %j as %d %s", (text, value, unit) => {
  expect(parseMeasurement("waistGirth", text).data?.measurements).toEqual([
    { id: "measurement-1", label: "waistGirth", value, unit },
  ]);
});

it.each([
  ["waistGirth", "0", "value", "Enter a length above zero."],
  ["waistGirth", "-31", "value", "Enter a length above zero."],
  ["waistGirth", "30-31", "value", expect.stringContaining("range")],
  ["Wrist", "", "value", "Fill this in to save."],
  [" ", "6", "label", "Say what you measured."],
])("refuses the label %j with the length %j at the field %s", (label, text, fieldName, message) => {
  expect(parseMeasurement(label, text).error?.issues).toMatchObject([
    { path: ["measurements", 0, fieldName], message },
  ]);
});

it.each(["waistGirth", ""])("drops a measurement with the label %j and no length", (label) => {
  expect(parseMeasurement(label, " ").data?.measurements).toEqual([]);
});

it("drops a fabric row in which nothing was typed", () => {
  expect(parseFabric({ name: " " }).data?.fabrics).toEqual([]);
});

it("requires the name of a fabric that has details", () => {
  expect(parseFabric({ fiber: "Linen" }).error?.issues).toMatchObject([
    { path: ["fabrics", 0, "name"], message: "Give the fabric a name." },
  ]);
});

it("refuses a stretch that is not one percentage", () => {
  expect(parseFabric({ name: "Jersey", stretch: "20-30%" }).error?.issues).toMatchObject([
    { path: ["fabrics", 0, "stretch"], message: "Enter one figure, such as 20%." },
  ]);
});
