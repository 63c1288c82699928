import { useState } from "react";

import { formatEventText, type SimEvent } from "@/domain/events";

interface EventText {
  readonly text: string;
  readonly hasChanges: boolean;
  setText(text: string): void;
}

/** Starts from `draftText`, from the text of `event`, or empty. */
export function useEventText(event?: SimEvent, draftText?: string): EventText {
  const [initialText] = useState(draftText ?? (event ? formatEventText(event) : ""));
  const [text, setText] = useState(initialText);
  return { text, hasChanges: text !== initialText, setText };
}
