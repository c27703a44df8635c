import { useMemo } from "react";
import type { Colours } from "@/constants/tokens";
import { useColours } from "./useColours";

type StyleMaker<Styles> = (colours: Colours) => Styles;

/** Declares a component's styles as a function of the colours. */
export function coloured<Styles>(make: StyleMaker<Styles>): StyleMaker<Styles> {
  return make;
}

export function useStyles<Styles>(make: StyleMaker<Styles>): Styles {
  const colours = useColours();
  return useMemo(() => make(colours), [make, colours]);
}
