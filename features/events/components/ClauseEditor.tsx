import { Card, ChipGroup, TextField } from "@/components";
import { CONDITION_KIND_NAMES, CONDITION_KINDS } from "@/core/conditions";
import { getIntegerError } from "@/core/integerRange";
import type { ClauseDraft } from "@/domain/events";

const KIND_OPTIONS = CONDITION_KIND_NAMES.map((kind) => ({
  value: kind,
  label: CONDITION_KINDS[kind].title,
}));

interface ClauseEditorProps {
  clause: ClauseDraft;
  onChange: (clause: ClauseDraft) => void;
}

export function ClauseEditor({ clause, onChange }: ClauseEditorProps) {
  function setValueText(fieldIndex: number, newText: string) {
    const valueTexts = clause.valueTexts.map((text, index) =>
      index === fieldIndex ? newText : text,
    );
    onChange({ ...clause, valueTexts });
  }

  return (
    <Card gap="md">
      <ChipGroup
        label="Condition"
        options={KIND_OPTIONS}
        value={clause.kind}
        onChange={(kind) => onChange({ ...clause, kind })}
      />
      {CONDITION_KINDS[clause.kind].fields.map((field, index) => (
        <TextField
          key={field.label}
          label={field.label}
          inputMode="numeric"
          value={clause.valueTexts[index]}
          error={getIntegerError(clause.valueTexts[index] ?? "", field)}
          onChangeText={(text) => setValueText(index, text)}
        />
      ))}
    </Card>
  );
}
