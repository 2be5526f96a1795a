import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OUTBOX_STATUS_STYLES } from "../../components/OutboxStatusChip";
import { formatDateTime } from "../../core/format/dates";
import type { OutboxItem } from "../../core/offline/outboxStore";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { describeFailure, describeItem, retryItem, useEditItem } from "./outboxItems";

interface OutboxItemCardProps {
  item: OutboxItem;
  onDiscard: () => void;
}

export function OutboxItemCard({ item, onDiscard }: OutboxItemCardProps): ReactElement {
  const { t } = useTranslation(["outbox", "common"]);
  const editItem = useEditItem();
  const { title, subtitle } = describeItem(item);
  const isFailed = item.status === "failed";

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
      {isFailed && <Notice tone="danger" message={describeFailure(item)} />}
      <Row>
        <Text variant="caption" color="secondary" grow>
          {t("enteredAt", { time: formatDateTime(item.createdAt) })}
        </Text>
        {isFailed ? (
          <TextLink label={t("common:retry")} onPress={() => retryItem(item)} />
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
          <Button label={t("common:edit")} compact grow onPress={() => editItem(item)} />
        </Row>
      )}
    </Card>
  );
}
