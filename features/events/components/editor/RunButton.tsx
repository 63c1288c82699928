import { PrimaryButton } from "@/components";
import { parseDraft, type EventDraft } from "@/domain/events";

import { useOddsCaption } from "../../hooks/useOddsCaption";

interface RunButtonProps {
  draft: EventDraft;
  onPress: () => void;
}

export function RunButton({ draft, onPress }: RunButtonProps) {
  const oddsCaption = useOddsCaption(draft);
  const { invalidField } = parseDraft(draft);
  return (
    <PrimaryButton
      label="Run"
      caption={invalidField ? `Check the ${invalidField} first` : oddsCaption}
      disabled={invalidField !== undefined}
      onPress={onPress}
    />
  );
}
