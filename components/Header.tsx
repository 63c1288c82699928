import type { ReactNode } from "react";

import { useScreenSize, type TextVariant } from "@/theme";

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

/** A long name takes a smaller size, so that it fits between the buttons in full. */
function chooseTitleVariant(title: string, isNarrow: boolean): TextVariant {
  if (title.length > 24) return isNarrow ? "captionStrong" : "bodyStrong";
  return title.length > (isNarrow ? 11 : 18) ? "heading" : "title";
}

export function Header({ overline, title, onBack, children }: HeaderProps) {
  const { isNarrow } = useScreenSize();
  return (
    <Row>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Column fill>
        <Label color="accent" numberOfLines={1}>
          {overline}
        </Label>
        <Text
          role="heading"
          variant={onBack ? chooseTitleVariant(title, isNarrow) : "display"}
          numberOfLines={3}
        >
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
