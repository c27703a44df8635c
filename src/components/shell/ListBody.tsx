import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { SPACE } from "@/constants/tokens";

interface ListBodyProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

const CONTENT = { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };
// By default the list would scroll to follow a row as the queue moves it up.
const STAY_PUT = { disabled: true };

/** Body for a page made of rows. Only those in view are drawn. */
export function ListBody<Item>(props: ListBodyProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_PUT}
      {...props}
    />
  );
}
