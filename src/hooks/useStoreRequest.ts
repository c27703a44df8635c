import { useState } from "react";
import type { AppThunk } from "@/store/thunk";
import type { StoreOutcome } from "@/store/thunks/purchases";
import { useAppDispatch } from "./useStore";

interface StoreRequest {
  busy: boolean;
  outcome: StoreOutcome | null;
  send: (request: AppThunk<Promise<StoreOutcome | null>>) => Promise<void>;
}

/** Tracks one request to the app store at a time. */
export function useStoreRequest(onEntitled?: () => void): StoreRequest {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<StoreOutcome | "busy" | null>(null);
  const send: StoreRequest["send"] = async (request) => {
    setState("busy");
    const outcome = await dispatch(request);
    setState(outcome);
    if (outcome === "subscribed" || outcome === "restored") onEntitled?.();
  };
  return state === "busy"
    ? { busy: true, outcome: null, send }
    : { busy: false, outcome: state, send };
}
