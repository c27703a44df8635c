/** A phone has no way out of a screen that the router does not see. */
export function holdBrowserExits(_onBack: () => void): () => void {
  return () => {};
}
