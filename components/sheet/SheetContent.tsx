import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme";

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
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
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
