import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import type { DeviceStatus } from "@/domain/live";

import { subscribeToNetwork } from "./network";

export const deviceStatus = createStore<DeviceStatus>(() => ({
  isOnline: true,
  isForeground: true,
}));

subscribeToNetwork((isOnline) => deviceStatus.setState({ isOnline }));
AppState.addEventListener("change", (state) =>
  deviceStatus.setState({ isForeground: state === "active" }),
);
