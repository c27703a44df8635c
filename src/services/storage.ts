import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "@/types/device";

export const storage: Storage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys()
};
