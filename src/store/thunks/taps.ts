import { tapFaded, tapLanded } from "../slices/runtime";
import type { AppThunk } from "../thunk";

export const SECOND_TAP_MS = 500;

/**
 * Whether a tap may act. One guard serves the whole app, since the button under a second tap is
 * often another one: Mark done becomes Start, and so does Import.
 */
export function claimTap(): AppThunk<boolean> {
  return (dispatch, getState, { now, wait }) => {
    const at = now();
    const { tappedAt } = getState().runtime;
    if (tappedAt !== null && Math.abs(at - tappedAt) < SECOND_TAP_MS) return false;
    dispatch(tapLanded(at));
    void wait(SECOND_TAP_MS).then(() => getState().runtime.tappedAt === at && dispatch(tapFaded()));
    return true;
  };
}
