import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StoreContact } from "@/rules/entitlement";
import type { Region } from "@/rules/phone/regions";
import { launched, returnDetected, storeAnswered } from "../events";
import type { DamagedPart } from "../persistence/stateFormat";

export type LaunchHold =
  { phase: "slow" | "unreadable" | "newer" } | { phase: "damaged"; parts: DamagedPart[] };

type Launch = { phase: "reading" } | { phase: "ready" } | LaunchHold;

export interface Surroundings {
  now: number;
  today: string;
  region: Region;
}

/** How the running app stands with its device, its disk and the store. */
interface RuntimeState extends Surroundings {
  launch: Launch;
  saveFailed: boolean;
  deleteFailed: boolean;
  storeContact: StoreContact;
  /** When the last guarded tap landed, for as long as a second one is ignored. */
  tappedAt: number | null;
}

const initialState: RuntimeState = {
  now: 0,
  today: "1970-01-01",
  region: undefined,
  launch: { phase: "reading" },
  saveFailed: false,
  deleteFailed: false,
  storeContact: "asking",
  tappedAt: null
};

const slice = createSlice({
  name: "runtime",
  initialState,
  reducers: {
    surroundingsRead: (state, { payload }: PayloadAction<Surroundings>) =>
      Object.assign(state, payload),
    launchHeld(state, { payload }: PayloadAction<Launch>) {
      state.launch = payload;
    },
    saveEnded(state, { payload }: PayloadAction<{ saved: boolean }>) {
      state.saveFailed = !payload.saved;
    },
    sweepEnded(state, { payload }: PayloadAction<{ deleted: boolean }>) {
      state.deleteFailed = !payload.deleted;
    },
    storeAsked(state) {
      state.storeContact = "asking";
    },
    storeNotReached(state) {
      state.storeContact = "unreachable";
    },
    tapLanded(state, { payload }: PayloadAction<number>) {
      state.tappedAt = payload;
    },
    tapFaded(state) {
      state.tappedAt = null;
    }
  },
  extraReducers(builder) {
    builder
      .addCase(launched, (state) => {
        state.launch = { phase: "ready" };
      })
      .addCase(storeAnswered, (state) => {
        state.storeContact = "answered";
      })
      .addCase(returnDetected, (state) => {
        state.tappedAt = null;
      });
  }
});

export const runtimeReducer = slice.reducer;
export const {
  surroundingsRead,
  launchHeld,
  saveEnded,
  sweepEnded,
  storeAsked,
  storeNotReached,
  tapLanded,
  tapFaded
} = slice.actions;
