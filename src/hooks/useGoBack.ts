import { router, useNavigation } from "expo-router";

/** Leaves this screen, unless the rep already has: a purchase or a save can end late. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace("/");
  };
}
