import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "@/theme";

import { Column } from "../Flex";
import { Icon, type IconName } from "../Icon";
import { Caption } from "../Label";
import { useSurfaceStyles } from "../surfaceStyles";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { Sheet } from "./Sheet";
import type { SheetProps } from "./SheetContent";

export interface SheetAction {
  readonly label: string;
  readonly icon: IconName;
  readonly caption?: string;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action closes the sheet and then runs the action. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  const surfaces = useSurfaceStyles();
  return (
    <Sheet {...props}>
      <Column gap="sm">
        {actions.map(({ label, icon, caption, isDestructive, isDisabled, onPress }, index) => (
          <Touchable
            key={index}
            aria-label={label}
            accessibilityHint={caption}
            disabled={isDisabled}
            style={[surfaces.card, styles.action]}
            onPress={() => {
              props.onClose();
              onPress();
            }}
          >
            <Icon name={icon} color={isDestructive ? "danger" : "accent"} />
            <Column fill>
              <Text variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
                {label}
              </Text>
              {caption !== undefined && <Caption>{caption}</Caption>}
            </Column>
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
