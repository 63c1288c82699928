import { Badge } from "@/components";

export function VerdictBadge({ isSuccess }: { isSuccess: boolean }) {
  return isSuccess ? (
    <Badge label="Succeeds" color="success" />
  ) : (
    <Badge label="Fails" color="textSecondary" />
  );
}
