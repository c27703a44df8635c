import { createReducer } from "@reduxjs/toolkit";
import { addToDay, withoutOldDays } from "@/rules/stats";
import { attemptFailed, attemptStarted, launched } from "../events";
import { NOTHING_SAVED } from "../persistence/stateFormat";

export const statsReducer = createReducer(NOTHING_SAVED.stats, (builder) => {
  builder
    .addCase(attemptStarted, (stats, { payload: { countedOn, kind } }) =>
      countedOn ? addToDay(stats, countedOn, kind, 1) : stats
    )
    .addCase(attemptFailed, (stats, { payload: { countedOn, kind } }) =>
      countedOn ? addToDay(stats, countedOn, kind, -1) : stats
    )
    .addCase(launched, (stats, { payload }) => withoutOldDays(stats, payload.today));
});
