import { useState } from "react";

interface HistoryEntry<Value> {
  value: Value;
  mergeKey?: string;
  previous?: HistoryEntry<Value>;
}

export interface UndoHistory<Value> {
  value: Value;
  canUndo: boolean;
  /** Consecutive updates with the same mergeKey, such as keystrokes, are undone together. */
  updateValue: (getPatch: (value: Value) => Partial<Value>, mergeKey?: string) => void;
  undoUpdate: () => void;
}

export function useUndoHistory<Value>(createInitialValue: () => Value): UndoHistory<Value> {
  const [entry, setEntry] = useState<HistoryEntry<Value>>(() => ({ value: createInitialValue() }));
  return {
    value: entry.value,
    canUndo: entry.previous !== undefined,
    updateValue: (getPatch, mergeKey) =>
      setEntry((current) => {
        const isMerged = mergeKey !== undefined && mergeKey === current.mergeKey;
        const value = { ...current.value, ...getPatch(current.value) };
        return { value, mergeKey, previous: isMerged ? current.previous : current };
      }),
    undoUpdate: () => setEntry((current) => current.previous ?? current),
  };
}
