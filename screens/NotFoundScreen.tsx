import { EmptyState, Header, Screen } from "@/components";

interface NotFoundScreenProps {
  subject: "board" | "event";
  onBack: () => void;
}

/** Shown for an outdated link, or when another browser tab deletes the open board or event. */
export function NotFoundScreen({ subject, onBack }: NotFoundScreenProps) {
  return (
    <Screen>
      <Header overline="Pipwright" title="Not found" onBack={onBack} />
      <EmptyState
        title={`This ${subject} is not here`}
        message="It was deleted, or it is on another device. Go back to the list."
      />
    </Screen>
  );
}
