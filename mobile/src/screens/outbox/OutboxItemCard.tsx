import { CommonActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OUTBOX_STATUS_STYLES } from "../../components/OutboxStatusChip";
import { showErrorToast } from "../../components/showErrorToast";
import { CodedError, getErrorMessage } from "../../core/api/errors";
import { formatDateTime } from "../../core/format/dates";
import { useAppNavigation } from "../../core/navigation/hooks";
import { findOutboxKind } from "../../core/offline/outboxKind";
import { type OutboxItem, setOutboxItemStatus } from "../../core/offline/outboxStore";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";

interface OutboxItemCardProps {
  item: OutboxItem;
  onDiscard: () => void;
}

export function OutboxItemCard({ item, onDiscard }: OutboxItemCardProps): ReactElement {
  const { t } = useTranslation(["outbox", "common"]);
  const navigation = useAppNavigation();
  const kind = findOutboxKind(item.kind);
  const { title, subtitle } = kind?.describe(item.payload) ?? { title: t("unknownItem") };
  const isFailed = item.status === "failed";

  function editItem(): void {
    if (kind)
      navigation.dispatch(CommonActions.navigate(kind.editRoute, { outboxItemId: item.id }));
  }

  return (
    <Card aria-label={title}>
      <CardHeader
        {...OUTBOX_STATUS_STYLES[item.status]}
        title={title}
        subtitle={subtitle}
        trailing={
          <Chip tone={OUTBOX_STATUS_STYLES[item.status].tone} label={t(`status.${item.status}`)} />
        }
      />
      {isFailed && <Notice tone="danger" message={getErrorMessage(new CodedError(item.errors))} />}
      <Row>
        <Text variant="caption" color="secondary" grow>
          {t("enteredAt", { time: formatDateTime(item.createdAt) })}
        </Text>
        {isFailed ? (
          <TextLink
            label={t("common:retry")}
            onPress={() => setOutboxItemStatus(item.id, "queued").catch(showErrorToast)}
          />
        ) : (
          <TextLink label={t("common:discard")} onPress={onDiscard} />
        )}
      </Row>
      {isFailed && (
        <Row>
          <Button
            label={t("common:discard")}
            variant="secondary"
            compact
            grow
            onPress={onDiscard}
          />
          <Button label={t("common:edit")} compact grow onPress={editItem} />
        </Row>
      )}
    </Card>
  );
}
