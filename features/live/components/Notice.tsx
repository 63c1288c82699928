import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  Card,
  Column,
  Icon,
  Row,
  Text,
  useAnnouncement,
  useSurfaceStyles,
  type IconName,
} from "@/components";
import { RADIUS, SPACING } from "@/theme";

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** A trailing button. */
  children?: ReactNode;
}

export function Notice({ icon, title, message, isError = false, children }: NoticeProps) {
  const surfaces = useSurfaceStyles();
  useAnnouncement(`${title}. ${message ?? ""}`);
  return (
    <Card style={[isError ? surfaces.danger : surfaces.selected, styles.card]}>
      <Row gap="md">
        <Icon name={icon} color={isError ? "danger" : "accent"} />
        <Column fill role="alert" aria-live="assertive">
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </Column>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.md },
});
