import type { Storage } from "@/types/device";

// Tabs share one localStorage. For a watched key, a tab may only replace the value that it last
// loaded or wrote. It is used directly so that nothing can come between the check and the write.
const watched = new Map<string, { known: string | null; listener: () => void }>();

window.addEventListener("storage", ({ key }) => {
  if (key !== null) watched.get(key)?.listener();
});

export const storage: Storage = {
  read: async (key) => localStorage.getItem(key),
  remove: async (key) => localStorage.removeItem(key),
  keys: async () => Object.keys(localStorage),

  async write(key, value) {
    const watch = watched.get(key);
    if (watch && localStorage.getItem(key) !== watch.known) {
      // A frozen tab misses the event. It catches up once the refused change has been undone.
      setTimeout(watch.listener);
      throw new Error("Changed in another tab");
    }
    localStorage.setItem(key, value);
    if (watch) watch.known = value;
  },

  onOutsideWrite(key, known, listener) {
    watched.set(key, { known, listener });
  }
};
