import { Column, FieldError, IntegerInput, Row, SegmentedControl } from "@/components";
import { getTrialsError, parseTrials } from "@/domain/events";

import { FormSection } from "./FormSection";

const TRIALS_OPTIONS = [
  { value: 1_000, label: "1k" },
  { value: 10_000, label: "10k" },
  { value: 100_000, label: "100k" },
  { value: 1_000_000, label: "1M" },
];

interface TrialsSectionProps {
  text: string;
  onChange: (text: string) => void;
}

export function TrialsSection({ text, onChange }: TrialsSectionProps) {
  const error = getTrialsError(text);
  return (
    <FormSection title="Trials">
      <Row wrap>
        <Column style={{ flexGrow: 3 }}>
          <SegmentedControl
            label="Common trial counts"
            options={TRIALS_OPTIONS}
            value={parseTrials(text)}
            onChange={(trials) => onChange(String(trials))}
          />
        </Column>
        <IntegerInput
          label="Trials"
          value={text}
          isInvalid={error !== null}
          style={{ flexGrow: 1, width: 112 }}
          onChangeText={onChange}
        />
      </Row>
      <FieldError message={error} />
    </FormSection>
  );
}
