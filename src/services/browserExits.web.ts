type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };

/**
 * Holds up the browser's own Back, reload and close, which the router cannot. Returns the function
 * that lets go.
 */
export function holdBrowserExits(onBack: () => void): () => void {
  const holding = new AbortController();
  const { signal } = holding;
  const { navigation } = window as { navigation?: EventTarget };
  const holdBack = (event: NavigateEvent): void => {
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  navigation?.addEventListener("navigate", holdBack, { signal });
  window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
  return () => holding.abort();
}
