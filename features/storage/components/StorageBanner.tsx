import { StyleSheet } from "react-native";

import {
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  useAnnouncement,
  useSurfaceStyles,
} from "@/components";
import { useServices } from "@/services";
import { SPACING } from "@/theme";

import { useStorageNotice } from "../hooks/useStorageNotice";

export function StorageBanner() {
  const surfaces = useSurfaceStyles();
  const { persistence } = useServices();
  const { notice, dismissNotice } = useStorageNotice();
  useAnnouncement(notice?.title);
  if (!notice) return null;
  return (
    <Card style={[surfaces.danger, styles.banner]}>
      <Row>
        <Icon name="warning-outline" color="danger" />
        <Column fill role="alert" aria-live="assertive">
          <Text variant="captionStrong">{notice.title}</Text>
          <Text variant="tiny">{notice.message}</Text>
        </Column>
        {notice.isRetryable && (
          <IconButton
            icon="refresh"
            label="Try again"
            onPress={() => persistence.retryFailedReads()}
          />
        )}
        {notice.isDismissible && (
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            onPress={() => dismissNotice(notice.title)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
});
