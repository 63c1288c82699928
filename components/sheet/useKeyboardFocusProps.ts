import type { ViewProps } from "react-native";

/** A phone has no tab order to take a layer out of. */
export const useKeyboardFocusProps: (isInert: boolean) => ViewProps = () => ({});
