import type { ComponentProps } from "react";

import { Caption, Card, Column, SegmentedControl, Text } from "@/components";

interface SettingCardProps<Value> extends ComponentProps<typeof SegmentedControl<Value>> {
  caption?: string;
}

export function SettingCard<Value>({ caption, ...props }: SettingCardProps<Value>) {
  return (
    <Card gap="sm" padding="md">
      <Column>
        <Text variant="bodyStrong">{props.label}</Text>
        {caption !== undefined && <Caption>{caption}</Caption>}
      </Column>
      <SegmentedControl {...props} />
    </Card>
  );
}
