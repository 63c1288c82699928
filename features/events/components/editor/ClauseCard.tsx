import { StyleSheet } from "react-native";

import {
  Card,
  Chip,
  FieldError,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useSurfaceStyles,
} from "@/components";
import { CONDITION_KINDS, describeCondition, getClauseError } from "@/core/conditions";
import { parseClauseFields, type ClauseDraft } from "@/domain/events";
import { RADIUS, SPACING } from "@/theme";

import { ClauseFields } from "./ClauseFields";

interface ClauseCardProps {
  clause: ClauseDraft;
  /** One-based. It distinguishes the accessible names of several cards. */
  ordinal: number;
  onChange: (clause: ClauseDraft) => void;
  onChooseKind: () => void;
  /** Omitted for the only clause of a condition. */
  onRemove?: () => void;
}

export function ClauseCard({ clause, ordinal, onChange, onChooseKind, onRemove }: ClauseCardProps) {
  const surfaces = useSurfaceStyles();
  const parsedClause = parseClauseFields(clause);
  const sentence = parsedClause
    ? describeCondition({ operator: "and", clauses: [parsedClause] })
    : CONDITION_KINDS[clause.kind].title;
  return (
    <Card role="group" aria-label={`Condition ${ordinal}`} gap="sm" style={styles.card}>
      <Row gap="xxs">
        <Touchable
          aria-label={`${sentence}, change condition`}
          style={[surfaces.control, styles.sentenceButton]}
          onPress={onChooseKind}
        >
          <Text variant="bodyStrong" style={styles.sentence}>
            {sentence}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close"
            variant="plain"
            label={`Remove condition ${ordinal}`}
            style={styles.removeButton}
            onPress={onRemove}
          />
        )}
      </Row>
      <Row align="flex-start" gap="xs">
        <Chip
          role="switch"
          label="Not"
          isSelected={clause.isNegated}
          onPress={() => onChange({ ...clause, isNegated: !clause.isNegated })}
        />
        <ClauseFields
          clause={clause}
          onChange={(valueTexts) => onChange({ ...clause, valueTexts })}
        />
      </Row>
      <FieldError message={parsedClause && getClauseError(parsedClause)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  sentenceButton: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  sentence: { flex: 1 },
  removeButton: { marginRight: -SPACING.sm },
});
