import { useState } from "react";

import {
  Button,
  Card,
  Column,
  FieldError,
  IconButton,
  Label,
  Row,
  Sheet,
  Stepper,
  Text,
} from "@/components";
import { DieFace, DieTypeGrid } from "@/components/dice";
import { MAX_DIE_COUNT, type DieSides } from "@/core/dice";
import { DIE_COUNT_RANGE, parsePoolDraft, type EventDraft } from "@/domain/events";

interface PoolEditorProps {
  pool: EventDraft["pool"];
  onChange: (pool: EventDraft["pool"]) => void;
}

export function PoolEditor({ pool, onChange }: PoolEditorProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addDieType(sides: DieSides) {
    if (!pool.some((entry) => entry.sides === sides))
      onChange([...pool, { sides, countText: "1" }]);
    setIsSheetOpen(false);
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Label>Dice pool</Label>
        <Button variant="link" icon="add" label="Add dice" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {pool.map(({ sides, countText }) => (
        <Card key={sides}>
          <Row gap="xs">
            <DieFace sides={sides} value={sides} size={36} />
            <Column fill>
              <Text variant="bodyStrong">D{sides}</Text>
            </Column>
            <Stepper
              label={`D${sides} count`}
              text={countText}
              range={DIE_COUNT_RANGE}
              onChangeText={(text) =>
                onChange(
                  pool.map((entry) => (entry.sides === sides ? { sides, countText: text } : entry)),
                )
              }
            />
            <IconButton
              icon="close"
              variant="plain"
              label={`Remove D${sides}`}
              onPress={() => onChange(pool.filter((entry) => entry.sides !== sides))}
            />
          </Row>
        </Card>
      ))}
      {!parsePoolDraft(pool) && <FieldError message={`A pool holds 1 to ${MAX_DIE_COUNT} dice`} />}
      {isSheetOpen && (
        <Sheet title="Add dice" onClose={() => setIsSheetOpen(false)}>
          <DieTypeGrid onPress={addDieType} />
        </Sheet>
      )}
    </Column>
  );
}
