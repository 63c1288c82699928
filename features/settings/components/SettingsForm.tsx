import { MAX_ENUMERATED_OUTCOMES } from "@/core/counting";
import { formatInteger } from "@/core/format";

import { SettingCard } from "./SettingCard";
import { useSettings } from "../hooks/useSettings";

const THEME_OPTIONS = [
  { value: "dark", label: "Dark" },
  { value: "light", label: "Light" },
  { value: "system", label: "System" },
] as const;

const MOTION_OPTIONS = [
  { value: "reduced", label: "On" },
  { value: "full", label: "Off" },
  { value: "system", label: "System" },
] as const;

const ON_OFF_OPTIONS = [
  { value: true, label: "On" },
  { value: false, label: "Off" },
];

export function SettingsForm() {
  const settings = useSettings((state) => state.settings);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <>
      <SettingCard
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <SettingCard
        label="Haptics"
        caption="Feel each roll."
        options={ON_OFF_OPTIONS}
        value={settings.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
      />
      <SettingCard
        label="Reduced motion"
        caption="Dice and sheets appear without moving."
        options={MOTION_OPTIONS}
        value={settings.motion}
        onChange={(motion) => updateSettings({ motion })}
      />
      <SettingCard
        label="Always count exactly"
        caption={`Count past ${formatInteger(MAX_ENUMERATED_OUTCOMES)} outcomes without asking. It can take a few seconds.`}
        options={ON_OFF_OPTIONS}
        value={settings.shouldAlwaysCountExactly}
        onChange={(shouldAlwaysCountExactly) => updateSettings({ shouldAlwaysCountExactly })}
      />
    </>
  );
}
