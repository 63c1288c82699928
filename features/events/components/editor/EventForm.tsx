import type { ReactNode } from "react";

import { ScreenScrollView } from "@/components";
import { parsePoolDraft, type EventDraft } from "@/domain/events";

import { ConditionSection } from "./ConditionSection";
import { NameCard } from "./NameCard";
import { PoolSection } from "./PoolSection";
import { TrialsSection } from "./TrialsSection";

interface EventFormProps {
  draft: EventDraft;
  onChange: (changes: Partial<EventDraft>) => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function EventForm({ draft, onChange, children }: EventFormProps) {
  return (
    <ScreenScrollView>
      <NameCard name={draft.name} onChange={(name) => onChange({ name })} />
      <PoolSection pool={draft.pool} onChange={(pool) => onChange({ pool })} />
      <ConditionSection
        condition={draft.condition}
        pool={parsePoolDraft(draft.pool)}
        onChange={(condition) => onChange({ condition })}
      />
      <TrialsSection text={draft.trialsText} onChange={(trialsText) => onChange({ trialsText })} />
      {children}
    </ScreenScrollView>
  );
}
