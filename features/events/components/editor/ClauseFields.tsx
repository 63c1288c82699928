import { StyleSheet } from "react-native";

import { Button, Caption, Column, FieldError, Row, Stepper } from "@/components";
import { CONDITION_KINDS } from "@/core/conditions";
import { getIntegerError } from "@/core/integerRange";
import { getFieldDrafts, type ClauseDraft } from "@/domain/events";
import { SPACING } from "@/theme";

interface ClauseFieldsProps {
  clause: ClauseDraft;
  onChange: (valueTexts: readonly string[]) => void;
}

export function ClauseFields({ clause, onChange }: ClauseFieldsProps) {
  const { kind, valueTexts } = clause;
  const fields = getFieldDrafts(clause);
  const lastField = fields.at(-1);
  const nextField = CONDITION_KINDS[kind].fields[fields.length];

  function setValueText(fieldIndex: number, newText: string) {
    onChange(valueTexts.map((text, index) => (index === fieldIndex ? newText : text)));
  }

  return (
    <Column fill gap="sm">
      {fields.map((field, index) => (
        <Column key={field.label} gap="xs">
          <Row wrap justify="flex-end" style={styles.wrappingRow}>
            <Caption aria-hidden>{field.label}</Caption>
            <Stepper
              label={field.label}
              text={field.text}
              range={field}
              onChangeText={(text) => setValueText(index, text)}
            />
          </Row>
          <FieldError message={getIntegerError(field.text, field)} />
        </Column>
      ))}
      {(lastField?.isOptional || nextField) && (
        <Row wrap justify="flex-end" gap="lg" style={styles.wrappingRow}>
          {lastField?.isOptional && (
            <Button
              variant="link"
              icon="remove"
              label={lastField.label}
              aria-label={`Remove ${lastField.label.toLowerCase()}`}
              onPress={() => onChange(valueTexts.slice(0, -1))}
            />
          )}
          {nextField && (
            <Button
              variant="link"
              icon="add"
              label={nextField.label}
              aria-label={`Add ${nextField.label.toLowerCase()}`}
              onPress={() => onChange([...valueTexts, String(nextField.defaultValue)])}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ wrappingRow: { rowGap: SPACING.xxs } });
