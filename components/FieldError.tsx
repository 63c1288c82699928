import { Column } from "./Flex";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message ?? undefined);
  if (!message) return null;
  return (
    <Column role="alert" aria-live="assertive">
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Column>
  );
}
