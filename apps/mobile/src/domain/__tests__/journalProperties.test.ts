import fc from "fast-check";

import {
  ALL_ACTIONS,
  applySteps,
  createStepsArbitrary,
  LINEAR_ACTIONS,
} from "@test/journalActions";

import { listTriedAlterations } from "../alterationHistory";
import { deleteFitting } from "../fittingDeletion";
import { listIntegrityErrors } from "../integrity";
import type { ProjectRecords } from "../journal";

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

function listTriedIds(records: ProjectRecords, fittingId: string): string[] {
  return listTriedAlterations(records, fittingId).map(({ id }) => id);
}

// The wearable round is one ID on the project, so "at most one" holds if that ID never dangles.
it("leaves no dangling ID, chain cycle or fixed issue without a change after any action", () => {
  fc.assert(
    fc.property(createStepsArbitrary(ALL_ACTIONS), (steps) => {
      expect(applySteps(steps).flatMap(listIntegrityErrors)).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

it("never changes what another round of a chain was sewn with by deleting a round", () => {
  fc.assert(
    fc.property(createStepsArbitrary(LINEAR_ACTIONS), (steps) => {
      const records = applySteps(steps).at(-1)!;
      for (const deletedFitting of records.fittings) {
        const result = deleteFitting(records, deletedFitting.id);
        expect(result.fittings.map(({ id }) => listTriedIds(result, id))).toEqual(
          result.fittings.map(({ id }) => listTriedIds(records, id))
        );
      }
    }),
    PROPERTY_OPTIONS
  );
});
