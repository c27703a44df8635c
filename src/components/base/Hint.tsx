import type { ComponentProps, ReactElement } from "react";
import { Words } from "./Words";

/** Small, soft words that support something else. */
export function Hint(props: ComponentProps<typeof Words>): ReactElement {
  return <Words size="small" tone="inkSoft" {...props} />;
}
