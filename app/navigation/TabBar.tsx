import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute, type Route } from "@react-navigation/native";
import { View } from "react-native";

import { Icon, Text, Touchable, type IconName } from "@/components";
import { StorageBanner } from "@/features/storage";
import type { TabParams } from "@/screens/routes";
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING, useScreenSize } from "@/theme";

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Stats: "stats-chart",
  Roll: "dice",
  Simulate: "flask",
};

const ROLLING_SCREENS = ["Board", "Live"];

/** The part of the Roll button that lies within the bar. */
const EMBEDDED_HEIGHT = 40;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isShort } = useScreenSize();
  const rollSize = isShort ? 46 : 56;

  function selectTab(route: Route<string>, isSelected: boolean) {
    // Roll all is just above the Roll tab, and missing it must not leave the dice.
    if (isSelected && ROLLING_SCREENS.includes(getFocusedRouteNameFromRoute(route) ?? "")) return;
    const { key, name } = route;
    // A stack listens to this event, and returns to its list when its tab is pressed again.
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={styles.container}>
      <View style={styles.column}>
        <StorageBanner />
        <View
          role="tablist"
          style={[
            styles.tabs,
            { paddingBottom: Math.max(insets.bottom, isShort ? SPACING.xs : SPACING.md) },
          ]}
        >
          <View style={[styles.surface, { top: rollSize - EMBEDDED_HEIGHT }]} />
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const isRoll = route.name === "Roll";
            const color = isSelected ? "accent" : "textSecondary";
            const iconStyle = isRoll
              ? [
                  styles.rollIcon,
                  { width: rollSize, height: rollSize },
                  isSelected && styles.selectedRollIcon,
                ]
              : [isSelected && styles.selectedIcon];
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => selectTab(route, isSelected)}
              >
                <View style={[styles.icon, iconStyle]}>
                  <Icon
                    name={TAB_ICONS[route.name as keyof TabParams]}
                    size={isRoll ? 26 : 20}
                    color={color}
                  />
                </View>
                <Text variant="tinyStrong" color={color}>
                  {route.name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: "center", overflow: "hidden", backgroundColor: colors.backgroundBottom },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  tabs: { flexDirection: "row" },
  surface: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: SPACING.xxs },
  icon: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  selectedIcon: { backgroundColor: colors.accentFill },
  rollIcon: {
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.elevated,
  },
  selectedRollIcon: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 22px ${colors.accentGlow}`,
  },
}));
