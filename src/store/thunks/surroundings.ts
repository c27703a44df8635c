import { localDay } from "@/rules/days";
import { regionFrom } from "@/rules/phone/regions";
import { surroundingsRead } from "../slices/runtime";
import type { AppThunk } from "../thunk";

/** Brings the time, the local day and the region up to date. Returns the day. */
export function readSurroundings(): AppThunk<string> {
  return (dispatch, _, services) => {
    const now = services.now();
    const today = localDay(now);
    dispatch(surroundingsRead({ now, today, region: regionFrom(services.regionCode()) }));
    return today;
  };
}
