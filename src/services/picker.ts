import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { Picker } from "@/types/device";
import { CSV_TYPES } from "./csvTypes";

// The library copies the file into the cache. On iOS it does so from a first copy that the system
// puts in the app's tmp/<bundle id>-Inbox, and it removes neither.
function* foldersWithCopies(): Generator<Directory | File> {
  yield new Directory(Paths.cache, "DocumentPicker");
  if (Platform.OS !== "ios") return;
  const temporary = new Directory(Paths.document.parentDirectory, "tmp");
  yield* temporary.list().filter(({ name }) => name.endsWith("-Inbox"));
}

// Only the app's own folders are deleted, never the address that the picker returned.
function sweep(): void {
  try {
    for (const folder of foldersWithCopies()) if (folder.exists) folder.delete();
  } catch {
    // What could not be deleted now is swept at the next launch.
  }
}

export const picker: Picker = {
  sweep,
  async pick(maxBytes) {
    try {
      const asset = (await getDocumentAsync({ type: CSV_TYPES })).assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      sweep();
    }
  }
};
