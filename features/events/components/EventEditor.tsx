import { useState } from "react";

import { Label, PrimaryButton, ScreenScrollView, TextField } from "@/components";
import { createCondition } from "@/core/conditions";
import { getIntegerError } from "@/core/integerRange";
import {
  createDraft,
  DEFAULT_TRIALS,
  parseDraft,
  TRIALS_RANGE,
  type EventDefinition,
  type EventDraft,
} from "@/domain/events";
import { getNameError } from "@/domain/names";

import { ClauseEditor } from "./ClauseEditor";
import { PoolEditor } from "./PoolEditor";
import { useEvent, useEvents } from "../hooks/useEvents";

const NEW_EVENT: EventDefinition = {
  name: "New event",
  pool: [{ sides: 6, count: 2 }],
  condition: createCondition("totalGte", 7),
  trials: DEFAULT_TRIALS,
};

interface EventEditorProps {
  eventId: string | undefined;
  onRun: (eventId: string) => void;
}

export function EventEditor({ eventId, onRun }: EventEditorProps) {
  const event = useEvent(eventId);
  const saveEvent = useEvents((state) => state.saveEvent);
  const [draft, setDraft] = useState(() => createDraft(event ?? NEW_EVENT));
  const updateDraft = (changes: Partial<EventDraft>) => setDraft({ ...draft, ...changes });
  const definition = parseDraft(draft);

  return (
    <>
      <ScreenScrollView>
        <TextField
          label="Name"
          value={draft.name}
          error={getNameError(draft.name)}
          onChangeText={(name) => updateDraft({ name })}
        />
        <PoolEditor pool={draft.pool} onChange={(pool) => updateDraft({ pool })} />
        <Label>Succeeds when</Label>
        {draft.clauses.map((clause, index) => (
          <ClauseEditor
            key={index}
            clause={clause}
            onChange={(changed) =>
              updateDraft({
                clauses: draft.clauses.map((other) => (other === clause ? changed : other)),
              })
            }
          />
        ))}
        <TextField
          label="Trials"
          inputMode="numeric"
          value={draft.trialsText}
          error={getIntegerError(draft.trialsText, TRIALS_RANGE)}
          onChangeText={(trialsText) => updateDraft({ trialsText })}
        />
      </ScreenScrollView>
      <PrimaryButton
        label="Run"
        disabled={!definition}
        onPress={() => definition && onRun(saveEvent(definition, eventId))}
      />
    </>
  );
}
