import type { ComponentProps, ReactElement } from "react";
import { Words } from "./Words";

export function Subhead(props: ComponentProps<typeof Words>): ReactElement {
  return <Words strong role="heading" aria-level={2} {...props} />;
}
