import type { ReactNode } from "react";

import { Column, Row } from "./Flex";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { Text } from "./Text";

interface HeaderProps {
  overline: string;
  title: string;
  /** Omitted on the first screen of a tab, which has a larger title instead. */
  onBack?: () => void;
  /** Trailing action buttons. */
  children?: ReactNode;
}

export function Header({ overline, title, onBack, children }: HeaderProps) {
  return (
    <Row>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Column fill>
        <Label color="accent" numberOfLines={1}>
          {overline}
        </Label>
        <Text role="heading" variant={onBack ? "title" : "display"} numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
