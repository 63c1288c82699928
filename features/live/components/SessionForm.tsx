import { Button, Card, Header, PrimaryButton, ScreenScrollView, Text } from "@/components";
import { useBoards, useCurrentBoard } from "@/features/boards";

import { BoardPreview } from "./BoardPreview";
import { CodeField, NicknameField } from "./FormFields";
import { DisabledNotice, OutcomeNotice } from "./FormNotices";
import { useSessionForm, type DisabledReason } from "../hooks/useSessionForm";

const DISABLED_CAPTIONS: Record<DisabledReason, string> = {
  offline: "Needs a connection",
  noServer: "Needs a live server",
  connecting: "Connecting…",
};

interface SessionFormProps {
  /** With a board to share, Start is the main action. Without one, Join is. */
  boardId: string | undefined;
  onBack: () => void;
  onOpenBoard: (boardId: string) => void;
}

export function SessionForm({ boardId, onBack, onOpenBoard }: SessionFormProps) {
  const selectedBoard = useBoards((state) => state.boards[boardId ?? ""]);
  const currentBoard = useCurrentBoard();
  const board = selectedBoard ?? currentBoard;
  const form = useSessionForm(board);
  const isDisabled = form.disabledReason !== null;

  const hostSection = {
    title: "Host a board",
    content: <BoardPreview board={board} />,
    caption: "Get a code for your friends",
    button: {
      label: "Start",
      disabled: isDisabled || !board,
      onPress: () => form.submitForm("host"),
    },
  };
  const guestSection = {
    title: "Join a friend",
    content: <CodeField form={form} />,
    caption: "Roll on the host's board",
    button: { label: "Join", disabled: isDisabled, onPress: () => form.submitForm("guest") },
  };
  const [primary, secondary] = selectedBoard
    ? [hostSection, guestSection]
    : [guestSection, hostSection];

  return (
    <>
      <Header overline="Pipwright" title="Live session" onBack={onBack} />
      <DisabledNotice reason={form.disabledReason} />
      <OutcomeNotice onOpenBoard={onOpenBoard} />
      <ScreenScrollView>
        <Card>
          <NicknameField form={form} role={selectedBoard ? "host" : "guest"} />
        </Card>
        <Card gap="md">
          <SectionTitle title={primary.title} />
          {primary.content}
        </Card>
        <Card gap="md">
          <SectionTitle title={secondary.title} />
          {secondary.content}
          <Button {...secondary.button} />
        </Card>
      </ScreenScrollView>
      <PrimaryButton
        {...primary.button}
        caption={form.disabledReason ? DISABLED_CAPTIONS[form.disabledReason] : primary.caption}
      />
    </>
  );
}

function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} variant="heading">
      {title}
    </Text>
  );
}
