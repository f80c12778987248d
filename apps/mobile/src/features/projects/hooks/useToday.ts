import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { parseCalendarDate, toCalendarDate } from "@/domain/calendarDate";
import { useServices } from "@/services/DeviceServices";

/** Returns the current day, and re-renders its caller when the app resumes on a later day. */
export function useToday(): Date {
  const { clock } = useServices();
  return parseCalendarDate(
    useSyncExternalStore(subscribeToAppState, () => toCalendarDate(clock.now()))
  );
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
