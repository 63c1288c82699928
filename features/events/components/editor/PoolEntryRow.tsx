import { Column, FieldError, IconButton, Row, Stepper, Text } from "@/components";
import { DieFace } from "@/components/dice";
import { getIntegerError } from "@/core/integerRange";
import { DIE_COUNT_RANGE, type PoolEntryDraft } from "@/domain/events";
import { useScreenSize } from "@/theme";

interface PoolEntryRowProps {
  entry: PoolEntryDraft;
  onChangeText: (countText: string) => void;
  onRemove: () => void;
}

export function PoolEntryRow({ entry, onChangeText, onRemove }: PoolEntryRowProps) {
  const { isNarrow } = useScreenSize();
  const { sides, countText } = entry;
  return (
    <Column gap="xs">
      <Row gap="xxs">
        <Row fill>
          {!isNarrow && (
            <Column aria-hidden>
              <DieFace sides={sides} value={sides} size={40} />
            </Column>
          )}
          <Text variant="bodyStrong">D{sides}</Text>
        </Row>
        <Stepper
          label={`D${sides} count`}
          text={countText}
          range={DIE_COUNT_RANGE}
          onChangeText={onChangeText}
        />
        <IconButton icon="close" variant="plain" label={`Remove D${sides}`} onPress={onRemove} />
      </Row>
      <FieldError message={getIntegerError(countText, DIE_COUNT_RANGE)} />
    </Column>
  );
}
