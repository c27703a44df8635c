import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";
import { allDataDeleted, savedStateLoaded } from "./events";
import { attemptsReducer } from "./slices/attempts";
import { damagedQueuesReducer } from "./slices/damagedQueues";
import { draftReducer } from "./slices/draft";
import { entitlementReducer } from "./slices/entitlement";
import { queuesReducer } from "./slices/queues";
import { rowsReducer } from "./slices/rows";
import { runtimeReducer } from "./slices/runtime";
import { statsReducer } from "./slices/stats";
import { templateReducer } from "./slices/template";

const slices = combineReducers({
  queues: queuesReducer,
  damagedQueues: damagedQueuesReducer,
  stats: statsReducer,
  template: templateReducer,
  entitlement: entitlementReducer,
  rows: rowsReducer,
  attempts: attemptsReducer,
  draft: draftReducer,
  runtime: runtimeReducer
});

export type RootState = ReturnType<typeof slices>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && savedStateLoaded.match(action))
    return slices({ ...state, ...action.payload }, action);
  // Every slice that holds the rep's data starts again, including any that is added later.
  if (state && allDataDeleted.match(action)) return slices({ runtime: state.runtime }, action);
  return slices(state, action);
}
