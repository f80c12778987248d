import { convertLength } from "./length";
import type { Alteration, Direction } from "./schemas/alteration";

/** Differences below this are floating-point error, in any unit. */
const ZERO_TOLERANCE = 1e-9;

const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = {
  add: "remove",
  remove: "add",
  raise: "lower",
  lower: "raise",
  forward: "backward",
  backward: "forward",
};

export interface AlterationSum extends Pick<
  Alteration,
  | "description"
  | "area"
  | "direction"
  | "amount"
  | "amountUnit"
  | "isApproximate"
  | "amountBasis"
  | "bodySide"
> {
  /** True when the parts add up to zero; direction and amount are then null. */
  isCancelled: boolean;
  parts: [Alteration, ...Alteration[]];
}

/** Adds up alterations that describe the same change. One without an amount or a direction stands alone. */
export function sumAlterations(alterations: readonly Alteration[]): AlterationSum[] {
  const partsByKey = new Map<string, AlterationSum["parts"]>();
  for (const alteration of alterations) {
    const key = getSumKey(alteration);
    const parts = partsByKey.get(key);
    if (parts) parts.push(alteration);
    else partsByKey.set(key, [alteration]);
  }
  return [...partsByKey.values()].map(sumParts);
}

function getSumKey({
  id,
  area,
  description,
  direction,
  amount,
  amountBasis,
  bodySide,
}: Alteration): string {
  if (direction === null || amount === null) return id;
  const axis = [direction, OPPOSITE_DIRECTIONS[direction]].sort();
  return JSON.stringify([
    removeCaseAndSpacing(area),
    removeCaseAndSpacing(description),
    axis,
    amountBasis,
    bodySide,
  ]);
}

export function removeCaseAndSpacing(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/\s/g, "");
}

function sumParts(parts: AlterationSum["parts"]): AlterationSum {
  const { description, area, direction, amount, amountUnit, amountBasis, bodySide } = parts[0];
  const unit = parts.every((part) => part.amountUnit === amountUnit) ? amountUnit : "mm";
  const isApproximate = parts.some((part) => part.isApproximate);
  const sum = {
    description,
    area,
    amountBasis,
    bodySide,
    amountUnit: unit,
    isApproximate,
    isCancelled: false,
    parts,
  };
  if (direction === null || amount === null) return { ...sum, direction, amount };

  const total = parts.reduce((subtotal, part) => {
    const sign = part.direction === direction ? 1 : -1;
    return subtotal + sign * convertLength(part.amount ?? 0, part.amountUnit, unit);
  }, 0);
  if (Math.abs(total) < ZERO_TOLERANCE)
    return { ...sum, direction: null, amount: null, isCancelled: true };
  return {
    ...sum,
    direction: total > 0 ? direction : OPPOSITE_DIRECTIONS[direction],
    amount: Math.abs(total),
  };
}
