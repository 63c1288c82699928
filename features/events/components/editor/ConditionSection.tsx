import { Fragment, useState } from "react";

import { Button, Column, Label, Row, SegmentedControl } from "@/components";
import { MAX_CLAUSE_COUNT } from "@/core/conditions";
import type { Pool } from "@/core/dice";
import { createClauseDraft, type ClauseDraft, type ConditionDraft } from "@/domain/events";

import { ClauseCard } from "./ClauseCard";
import { ConditionKindSheet } from "./ConditionKindSheet";
import { FormSection } from "./FormSection";

const OPERATOR_OPTIONS = [
  { value: "and", label: "All" },
  { value: "or", label: "Any" },
] as const;

interface ConditionSectionProps {
  condition: ConditionDraft;
  /** Null while the pool is invalid. */
  pool: Pool | null;
  onChange: (condition: ConditionDraft) => void;
}

export function ConditionSection({ condition, pool, onChange }: ConditionSectionProps) {
  const { operator, clauses } = condition;
  // The index of the clause whose kind is being chosen. `clauses.length` means a new clause.
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const isJoined = clauses.length > 1;

  function setClause(index: number, clause: ClauseDraft) {
    onChange({
      operator,
      clauses: [...clauses.slice(0, index), clause, ...clauses.slice(index + 1)],
    });
  }

  function removeClause(clause: ClauseDraft) {
    onChange({ operator, clauses: clauses.filter((other) => other !== clause) });
  }

  const operatorControl = (
    <Column style={{ width: 124 }}>
      <SegmentedControl
        label="Conditions that must hold"
        options={OPERATOR_OPTIONS}
        value={operator}
        onChange={(selectedOperator) => onChange({ operator: selectedOperator, clauses })}
      />
    </Column>
  );

  return (
    <FormSection title="Succeeds when" accessory={isJoined && operatorControl}>
      {clauses.map((clause, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Label color="accent" align="center">
              {operator}
            </Label>
          )}
          <ClauseCard
            clause={clause}
            ordinal={index + 1}
            onChange={(changedClause) => setClause(index, changedClause)}
            onChooseKind={() => setPickerIndex(index)}
            onRemove={isJoined ? () => removeClause(clause) : undefined}
          />
        </Fragment>
      ))}
      {clauses.length < MAX_CLAUSE_COUNT && (
        <Row>
          <Button
            variant="link"
            icon="add"
            label="Add condition"
            onPress={() => setPickerIndex(clauses.length)}
          />
        </Row>
      )}
      {pickerIndex !== null && (
        <ConditionKindSheet
          selectedKind={clauses[pickerIndex]?.kind}
          onSelect={(kind) =>
            setClause(pickerIndex, createClauseDraft(kind, pool, clauses[pickerIndex]))
          }
          onClose={() => setPickerIndex(null)}
        />
      )}
    </FormSection>
  );
}
