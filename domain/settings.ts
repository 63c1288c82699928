export interface Settings {
  readonly theme: "dark" | "light" | "system";
  readonly motion: "system" | "reduced" | "full";
  readonly isHapticsEnabled: boolean;
  readonly shouldAlwaysCountExactly: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: "dark",
  motion: "system",
  isHapticsEnabled: true,
  shouldAlwaysCountExactly: false,
};
