import type { FlatListProps } from "react-native";

const reactNative = jest.requireActual<typeof import("react-native")>("react-native");
const { FlatList } = reactNative;

/** Longer than any test. */
const BATCHING_PERIOD_MS = 600_000;

function DeferredFlatList(props: FlatListProps<unknown>) {
  return <FlatList {...props} updateCellsBatchingPeriod={BATCHING_PERIOD_MS} />;
}

/** FlatList sets its state from a timer after each render, which can fire outside act(). */
export function deferListBatching(): void {
  jest.spyOn(reactNative, "FlatList", "get").mockReturnValue(DeferredFlatList as never);
}
