import { randomUUID } from "expo-crypto";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { useDiscardPrompt } from "../../components/form";
import { TaskStatusChip } from "../../components/onBoard/TaskLabels";
import { getOptionalErrorMessage } from "../../core/api/errors";
import { type Task, useAddComment, useTaskEvents } from "../../core/api/tasks";
import { formatRelativeTime } from "../../core/format/dates";
import { sizes, useIsWide } from "../../theme";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Column } from "../../ui/Column";
import { Panel } from "../../ui/Panel";
import { Row } from "../../ui/Row";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";

export function FollowUpCard({
  task,
  canComment,
}: {
  task: Task;
  canComment: boolean;
}): ReactElement {
  const { t } = useTranslation("tasks");
  const query = useTaskEvents(task.id);
  return (
    <Card gap="lg">
      <CardHeader title={t("detail.followUp")} />
      <Entry userName={task.createdByName} time={task.reportedAt}>
        <Text variant="caption" color="secondary">
          {t("detail.created")}
        </Text>
      </Entry>
      <QueryView query={query} skeleton={<Skeleton height={sizes.control} />}>
        {(events) =>
          events.map(({ id, userName, createdAt, status, text }) => (
            <Entry key={id} userName={userName} time={createdAt}>
              {status ? (
                <Row wrap>
                  <Text variant="caption" color="secondary">
                    {t("detail.statusChanged")}
                  </Text>
                  <TaskStatusChip status={status} />
                </Row>
              ) : (
                <Panel>
                  <Text selectable>{text}</Text>
                </Panel>
              )}
            </Entry>
          ))
        }
      </QueryView>
      {canComment && <CommentComposer taskId={task.id} />}
    </Card>
  );
}

function Entry({
  userName,
  time,
  children,
}: PropsWithChildren<{ userName: string; time: string }>): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={userName} />
      <Column gap="xs" grow>
        <Row justify="space-between" align="baseline">
          <Text variant="captionStrong">{userName}</Text>
          <Text variant="caption" color="secondary">
            {formatRelativeTime(time)}
          </Text>
        </Row>
        {children}
      </Column>
    </Row>
  );
}

function CommentComposer({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation("tasks");
  const createDraft = (text = ""): { text: string; clientId: string } => ({
    text,
    clientId: randomUUID(),
  });
  // A retry of the same text keeps its `clientId`; an edited text is a new comment.
  const [draft, setDraft] = useState(createDraft);
  const { mutate, isPending, error } = useAddComment(taskId);
  const hasText = draft.text.trim() !== "";
  const discardPrompt = useDiscardPrompt(hasText);
  const isWide = useIsWide();

  function sendComment(): void {
    if (hasText) mutate(draft, { onSuccess: () => setDraft(createDraft()) });
  }

  return (
    <Column gap="sm">
      <TextField
        label={t("detail.comment")}
        multiline
        // In a browser this makes Enter send, and Shift+Enter start a new line.
        blurOnSubmit={isWide}
        onSubmitEditing={isWide ? sendComment : undefined}
        value={draft.text}
        editable={!isPending}
        error={getOptionalErrorMessage(error)}
        onChange={(text) => setDraft(createDraft(text))}
      />
      <Row justify="flex-end">
        <Button
          icon={SendHorizontal}
          label={t("detail.sendComment")}
          compact
          disabled={!hasText}
          isLoading={isPending}
          onPress={sendComment}
        />
      </Row>
      {discardPrompt.dialog}
    </Column>
  );
}
