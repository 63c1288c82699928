import { Platform, StyleSheet } from "react-native";

import {
  Button,
  Input,
  PrimaryButton,
  Row,
  ScreenScrollView,
  useSurfaceStyles,
  useToast,
} from "@/components";
import { formatQuantity } from "@/core/format";
import { parseEventText, type SimEvent } from "@/domain/events";
import { SPACING } from "@/theme";

import { EventPreview } from "./EventPreview";
import { PickFileButton } from "./PickFileButton";
import { TextErrorList } from "./TextErrorList";
import { useEvents } from "../../hooks/useEvents";
import { useTextExport } from "../../hooks/useTextExport";

const PLACEHOLDER = "name: Big hit\npool: 2d6 1d20\ncondition: totalGte 25\ntrials: 100000";

interface EventTextFormProps {
  text: string;
  /** The event that Save overwrites. Without one, the text can only be imported. */
  sourceEvent: SimEvent | undefined;
  onChangeText: (text: string) => void;
  onSaved: () => void;
}

export function EventTextForm({ text, sourceEvent, onChangeText, onSaved }: EventTextFormProps) {
  const surfaces = useSurfaceStyles();
  const saveEvent = useEvents((state) => state.saveEvent);
  const { copyText } = useTextExport();
  const showToast = useToast();
  const { event, errors } = parseEventText(text);
  const isBlank = text.trim() === "";
  const disabledReason = isBlank
    ? "Paste an event or pick a file"
    : `Fix ${formatQuantity(errors.length, "error")} first`;
  const actionCaption = sourceEvent ? "Updates this event" : "Adds a new event";

  function submitText(targetEventId?: string) {
    if (!event) return;
    saveEvent(event, targetEventId);
    showToast(targetEventId ? "Event saved" : "Event imported");
    onSaved();
  }

  return (
    <>
      <ScreenScrollView>
        <Input
          label="Event text"
          value={text}
          placeholder={PLACEHOLDER}
          isInvalid={!event && !isBlank}
          multiline
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={[surfaces.card, styles.input]}
          onChangeText={onChangeText}
        />
        {event && <EventPreview event={event} />}
        {!event && !isBlank && <TextErrorList text={text} errors={errors} />}
        <Row wrap>
          <PickFileButton
            style={styles.button}
            shouldConfirm={!isBlank}
            onLoadText={onChangeText}
          />
          <Button
            style={styles.button}
            icon="copy-outline"
            label="Copy text"
            disabled={isBlank}
            onPress={() => copyText(text)}
          />
          {sourceEvent && (
            <Button
              style={styles.button}
              icon="add"
              label="Import as new"
              disabled={!event}
              onPress={() => submitText()}
            />
          )}
        </Row>
      </ScreenScrollView>
      <PrimaryButton
        label={sourceEvent ? "Save" : "Import"}
        caption={event ? actionCaption : disabledReason}
        disabled={!event}
        onPress={() => submitText(sourceEvent?.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 192,
    maxHeight: 360,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: "top",
  },
  button: { flexGrow: 1 },
});
