import { router, useFocusEffect } from "expo-router";

function goHome(): void {
  router.dismissTo("/");
}

/** Stands in for a screen that a link asked for but that has nothing to show. */
export function GoHome(): null {
  useFocusEffect(goHome);
  return null;
}
