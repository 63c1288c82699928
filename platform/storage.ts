import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { KeyValueStorage } from "@/data/keyValueStorage";

import { subscribeToExternalChanges } from "./storageEvents";

export const storage: KeyValueStorage = {
  // AsyncStorage's default database limit on Android, and the localStorage quota in a browser.
  capacityBytes: Platform.select({ android: 6_000_000, web: 5_000_000, default: null }),
  listKeys: () => AsyncStorage.getAllKeys(),
  readValue: (key) => AsyncStorage.getItem(key),
  writeValue: (key, value) => AsyncStorage.setItem(key, value),
  removeValue: (key) => AsyncStorage.removeItem(key),
  subscribeToExternalChanges,
};
