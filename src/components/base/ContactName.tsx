import type { ComponentProps, ReactElement } from "react";
import { shownName } from "@/rules/names";
import { Words } from "./Words";

interface ContactNameProps extends ComponentProps<typeof Words> {
  name: string;
}

export function ContactName({ name, ...words }: ContactNameProps): ReactElement {
  return (
    <Words tone={name ? "ink" : "inkSoft"} {...words}>
      {shownName(name)}
    </Words>
  );
}
