import { Column, IconButton, Label, Row, Text, useToast } from "@/components";
import { useServices } from "@/services";
import { SPACING, useScreenSize } from "@/theme";

export function SessionCode({ code }: { code: string }) {
  const { clipboard, shareText } = useServices();
  const { isNarrow } = useScreenSize();
  const showToast = useToast();

  async function copyCode(): Promise<void> {
    showToast((await clipboard.copyText(code)) ? "Code copied" : "The code could not be copied");
  }

  async function shareCode(): Promise<void> {
    const isShared = await shareText(`Join my live session in Pipwright with the code ${code}`);
    if (!isShared) await copyCode();
  }

  return (
    <Row gap="xs">
      <Column style={{ marginRight: SPACING.xs }}>
        <Label>Code</Label>
        <Text testID="session-code" selectable variant={isNarrow ? "heading" : "figureSmall"}>
          {code}
        </Text>
      </Column>
      <IconButton icon="copy-outline" label="Copy code" onPress={copyCode} />
      <IconButton icon="share-outline" label="Share code" onPress={shareCode} />
    </Row>
  );
}
