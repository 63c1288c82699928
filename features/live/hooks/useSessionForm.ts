import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import type { Board } from "@/domain/boards";
import { getCodeError, getNicknameError, type LiveSession, type Role } from "@/domain/live";
import { useServices } from "@/services";

import { useLive } from "./useLive";

export type DisabledReason = "offline" | "noServer" | "connecting";

/** Returns why no session can be started or joined right now, or null. */
function useDisabledReason(): DisabledReason | null {
  const { deviceStatus, liveTransport } = useServices();
  const isOnline = useStore(deviceStatus, (status) => status.isOnline);
  const isConnecting = useLive(({ session }) => session.state === "connecting");
  if (!isOnline) return "offline";
  if (!liveTransport) return "noServer";
  return isConnecting ? "connecting" : null;
}

function getFieldErrors(role: Role | null, code: string, nickname: string) {
  const isNicknameRequired = role === "guest" || nickname.trim() !== "";
  return {
    code: role === "guest" ? getCodeError(code) : null,
    nickname: isNicknameRequired ? getNicknameError(nickname) : null,
  };
}

/** A guest who lost the connection can join again, because the session goes on without them. */
function getRejoinCode({ role, code, endReason }: LiveSession): string {
  const wasDropped = endReason === "connectionLost" || endReason === "seatExpired";
  return role === "guest" && wasDropped && code !== null ? code : "";
}

export type SessionFormState = ReturnType<typeof useSessionForm>;

/** `board` is the one that Start would share. */
export function useSessionForm(board: Board | undefined) {
  const startSession = useLive((state) => state.startSession);
  const joinSession = useLive((state) => state.joinSession);
  const dismissClosedSession = useLive((state) => state.dismissClosedSession);
  const disabledReason = useDisabledReason();
  const [code, setCode] = useState(useLive(({ session }) => getRejoinCode(session)));
  const [nickname, setNickname] = useState("");
  const [submittedRole, setSubmittedRole] = useState<Role | null>(null);

  // The last session's outcome has been read once the user leaves the form.
  useEffect(() => dismissClosedSession, [dismissClosedSession]);

  function submitForm(role: Role): void {
    setSubmittedRole(role);
    const errors = getFieldErrors(role, code, nickname);
    if (disabledReason || errors.code || errors.nickname) return;
    Keyboard.dismiss();
    if (role === "guest") joinSession(code, nickname);
    else if (board) startSession(board, nickname);
  }

  const errors = getFieldErrors(submittedRole, code, nickname);
  return { code, setCode, nickname, setNickname, errors, disabledReason, submitForm };
}
