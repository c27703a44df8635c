import { createReducer } from "@reduxjs/toolkit";
import { storeAnswered } from "../events";
import { NOTHING_SAVED } from "../persistence/stateFormat";

export const entitlementReducer = createReducer(NOTHING_SAVED.entitlement, (builder) => {
  builder.addCase(storeAnswered, (_, { payload }) => payload);
});
