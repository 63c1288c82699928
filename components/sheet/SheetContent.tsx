import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, RADIUS, SPACING } from "@/theme";

import { Column, Row } from "../Flex";
import { IconButton } from "../IconButton";
import { Label } from "../Label";
import { Text } from "../Text";

export const InsideSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  overline?: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetContent({ title, overline, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.scroll}>
      <View style={styles.handle} />
      <Column
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        gap="md"
        style={{ paddingHorizontal: SPACING.lg, paddingBottom: bottom + SPACING.lg }}
      >
        <Row>
          <Column fill>
            {overline !== undefined && <Label color="accent">{overline}</Label>}
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
          </Column>
          <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
        </Row>
        <InsideSheetContext value>{children}</InsideSheetContext>
      </Column>
    </BottomSheetScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
}));
