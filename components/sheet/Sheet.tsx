import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useId, useRef, type PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import { ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from "@/theme";

import { InertView } from "./InertView";
import { SheetContent, type SheetProps } from "./SheetContent";
import { RegisterSheetContext, TopSheetIdContext } from "./SheetProvider";
import { useSheetKeys } from "./useSheetKeys";

/**
 * A bottom sheet that is open while it is mounted. Its children render through a portal, one
 * update late, so the state of a text input must live in a child component.
 */
export function Sheet(props: SheetProps) {
  const { motion } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  // Unlike `modalRef`, this stays set after the sheet unmounts.
  const presentedModalRef = useRef<BottomSheetModal>(null);
  const registerSheet = useContext(RegisterSheetContext);
  useSheetKeys(useContext(TopSheetIdContext) === sheetId, props.onClose);

  useEffect(() => {
    presentedModalRef.current = modalRef.current;
    modalRef.current?.present();
    return registerSheet(sheetId);
  }, [registerSheet, sheetId]);

  // A screen in another tab stays mounted, but its sheet must not stay on top.
  useEffect(() => navigation.addListener("blur", props.onClose), [navigation, props.onClose]);

  const renderLayer = useCallback(
    ({ children }: PropsWithChildren) => <SheetLayer sheetId={sheetId}>{children}</SheetLayer>,
    [sheetId],
  );

  function handleChange(snapIndex: number) {
    // The library still opens a sheet that was unmounted before its first layout.
    if (snapIndex >= 0 && !modalRef.current) presentedModalRef.current?.dismiss();
  }

  function handleDismiss() {
    // The library also calls this when the closing animation of an unmounted sheet ends.
    if (modalRef.current) props.onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={top + SPACING.lg}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      animationConfigs={{ duration: motion.sheetMs }}
      // The motion tokens already follow the system, unless the player overrides it.
      overrideReduceMotion={ReduceMotion.Never}
      keyboardBlurBehavior="restore"
      // Over-drag pads the sheet below the screen, and a browser scrolls there on focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      // By default the sheet is one "adjustable" element, which hides its children.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      containerComponent={renderLayer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      // The content draws the handle. One that is measured late makes the sheet grow from nothing.
      handleComponent={null}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <SheetContent {...props} />
    </BottomSheetModal>
  );
}

/** A closing sheet is inert, so it neither acts twice nor blocks the next tap. */
function SheetLayer({ sheetId, children }: PropsWithChildren<{ sheetId: string }>) {
  return <InertView isInert={useContext(TopSheetIdContext) !== sheetId}>{children}</InertView>;
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
}));
