import { useState } from "react";

import { ConfirmSheet, IconButton } from "@/components";

import { useLive } from "../hooks/useLive";

const LEAVE_MESSAGES = {
  host: "You are the host, so the session closes for everyone. The board stays on this device.",
  guest: "The others play on. You keep a copy of the board.",
};

export function LeaveButton() {
  const role = useLive((state) => state.session.role);
  const leaveSession = useLive((state) => state.leaveSession);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="exit-outline" label="Leave" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Leave this session?"
          message={LEAVE_MESSAGES[role]}
          confirmLabel="Leave session"
          cancelLabel="Stay"
          onConfirm={leaveSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
