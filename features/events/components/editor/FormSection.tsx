import type { ReactNode } from "react";

import { Column, Label, Row } from "@/components";
import { SPACING } from "@/theme";

interface FormSectionProps {
  title: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function FormSection({ title, accessory, children }: FormSectionProps) {
  return (
    <Column gap="xs">
      <Row justify="space-between" style={{ minHeight: SPACING.xl }}>
        <Label role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Label>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
