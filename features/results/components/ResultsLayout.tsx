import { useRef, useState, type ReactNode } from "react";
import { View, type ScrollView } from "react-native";

import { Column, ScreenScrollView, SegmentedControl, useLayoutSize } from "@/components";
import { SPACING, useTheme } from "@/theme";

const VIEW_OPTIONS = [
  { value: "totals", label: "Totals" },
  { value: "grid", label: "Grid" },
  { value: "outcomes", label: "Outcomes" },
  { value: "firstSuccess", label: "First success" },
] as const;

export type ResultView = (typeof VIEW_OPTIONS)[number]["value"];

/** The height of the view selector, a grid and its readout. */
const MIN_VIEW_HEIGHT = 520;

interface ResultsLayoutProps {
  summary: ReactNode;
  renderView: (view: ResultView) => ReactNode;
}

/** Where the summary and a view do not both fit, choosing the view scrolls the summary away. */
export function ResultsLayout({ summary, renderView }: ResultsLayoutProps) {
  const { motion } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const { height: viewportHeight, handleLayout: handleViewportLayout } = useLayoutSize();
  const { height: summaryHeight, handleLayout: handleSummaryLayout } = useLayoutSize();
  const [view, setView] = useState<ResultView>("totals");
  const shouldScroll = viewportHeight - summaryHeight < MIN_VIEW_HEIGHT;

  function selectView(selectedView: ResultView) {
    setView(selectedView);
    if (!shouldScroll) return;
    scrollViewRef.current?.scrollTo({ y: summaryHeight + SPACING.sm, animated: !motion.isReduced });
  }

  return (
    <ScreenScrollView ref={scrollViewRef} onLayout={handleViewportLayout}>
      <View onLayout={handleSummaryLayout}>{summary}</View>
      {/* The minimum height makes the scroll possible before the view has loaded. */}
      <Column gap="md" style={shouldScroll && { minHeight: viewportHeight }}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={selectView} />
        {renderView(view)}
      </Column>
    </ScreenScrollView>
  );
}
