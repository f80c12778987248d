import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/**
 * Closes the screen that renders it in place of a deleted record. An editor has unmounted by then,
 * so it does not ask about unsaved input.
 */
export function CloseScreen(): null {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
