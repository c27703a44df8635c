import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { claimTap } from "@/store/thunks/taps";

interface GuardedPressProps extends PressableProps {
  onPress: () => unknown;
}

/** A button that ignores a tap which comes right after another, on it or on any other button. */
export function GuardedPress({ onPress, disabled, ...pressable }: GuardedPressProps): ReactElement {
  const dispatch = useAppDispatch();
  // Only a browser is told: a phone's screen reader would say "dimmed" over the next contact's name.
  const resting = useAppSelector(
    (state) => Platform.OS === "web" && state.runtime.tappedAt !== null
  );
  return (
    <Pressable
      role="button"
      disabled={disabled || resting}
      onPress={() => dispatch(claimTap()) && onPress()}
      {...pressable}
    />
  );
}
