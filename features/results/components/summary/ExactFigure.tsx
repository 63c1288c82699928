import { Button, Caption, Column, Icon, Label, Row, Text, Touchable, useToast } from "@/components";
import type { Odds } from "@/core/odds";
import { formatFraction, formatPercent } from "@/core/oddsFormat";
import { useServices } from "@/services";

import { SummaryFigure } from "./SummaryFigure";
import type { ExactCount } from "../../hooks/useExactCount";
import { describeFrequency, TOO_LARGE_TITLE } from "../../logic/oddsText";

const NO_BREAK_SPACE = "\u00a0";

interface ExactFigureProps {
  exactCount: ExactCount;
  onCountExactly: () => void;
}

export function ExactFigure({ exactCount: { status, odds }, onCountExactly }: ExactFigureProps) {
  return (
    <Column fill gap="xs" testID="exact-summary" aria-live="polite">
      {odds ? (
        <CountedOdds odds={odds} />
      ) : (
        <Text variant="heading">{status === "counting" ? "Counting…" : "Simulated only"}</Text>
      )}
      {status === "simulatedOnly" && (
        <Button label="Count exactly" style={{ paddingHorizontal: 0 }} onPress={onCountExactly} />
      )}
      {status === "tooLarge" && <Caption>{TOO_LARGE_TITLE}. Try fewer dice or conditions.</Caption>}
    </Column>
  );
}

function CountedOdds({ odds }: { odds: Odds }) {
  const { clipboard } = useServices();
  const showToast = useToast();
  const percent = formatPercent(odds);
  const detail = `${formatFraction(odds)} · ${describeFrequency(odds).replaceAll(" ", NO_BREAK_SPACE)}`;

  async function copyCounts() {
    const isCopied = await clipboard.copyText(`${odds.favourable} of ${odds.outcomes}`);
    showToast(isCopied ? "Exact count copied" : "Copying is not allowed here");
  }

  return (
    <Touchable
      aria-label={`Exact ${percent}, ${detail}. Copy the whole count`}
      onPress={copyCounts}
    >
      <Row gap="xs">
        <Label color="accent">Exact</Label>
        <Icon name="copy-outline" size={13} color="accent" />
      </Row>
      <SummaryFigure text={percent} color="accent" variant="figureLarge" />
      <Caption>{detail}</Caption>
    </Touchable>
  );
}
