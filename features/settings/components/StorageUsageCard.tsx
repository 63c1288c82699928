import { useStore } from "zustand";

import { Caption, Card, ProgressBar, Row, Text } from "@/components";
import { formatDecimal } from "@/core/format";
import { useServices } from "@/services";

function formatByteCount(byteCount: number): string {
  return byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${formatDecimal(byteCount / 1e6)} MB`;
}

export function StorageUsageCard() {
  const { usedBytes, capacityBytes } = useStore(useServices().persistence.status);
  return (
    <Card gap="sm" padding="md">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">Storage used</Text>
        <Text variant="bodyStrong" color="accent">
          {formatByteCount(usedBytes)}
          {capacityBytes !== null && ` of ${formatByteCount(capacityBytes)}`}
        </Text>
      </Row>
      {capacityBytes !== null && (
        <ProgressBar label="Storage used" fraction={Math.min(1, usedBytes / capacityBytes)} />
      )}
      <Caption>Rolls are kept until you clear them in History or delete their board.</Caption>
    </Card>
  );
}
