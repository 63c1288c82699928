import { EmptyState, PrimaryButton, Screen } from "@/components";

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps) {
  return (
    <Screen>
      <EmptyState title={title} message={message}>
        <PrimaryButton label={actionLabel} style={{ alignSelf: "stretch" }} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
