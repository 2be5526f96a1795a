import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { OutboxStatusChip } from "../../components/OutboxStatusChip";
import { formatDateTime } from "../../core/format/dates";
import type { OutboxItem } from "../../core/offline/outboxStore";
import { sizes, spacing } from "../../theme";
import { Column } from "../../ui/Column";
import { RoundButton } from "../../ui/RoundButton";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";
import { TitleCell } from "../../ui/TitleCell";
import { describeFailure, describeItem, retryItem, useEditItem } from "./outboxItems";

export function useOutboxTable(onDiscard: (item: OutboxItem) => void): TableDefinition<OutboxItem> {
  const { t } = useTranslation(["outbox", "common"]);
  const editItem = useEditItem();
  return {
    columns: [
      {
        title: t("columns.item"),
        flex: 2,
        renderCell: (item) => <TitleCell {...describeItem(item)} />,
      },
      { title: t("columns.entered"), renderCell: (item) => formatDateTime(item.createdAt) },
      {
        title: t("columns.status"),
        flex: 2,
        renderCell: (item) => (
          <Column gap="xs" align="flex-start">
            <OutboxStatusChip status={item.status} />
            {item.status === "failed" && (
              <Text variant="caption" color="danger">
                {describeFailure(item)}
              </Text>
            )}
          </Column>
        ),
      },
    ],
    actions: {
      width: 3 * sizes.touchTarget + 2 * spacing.sm,
      render: (item) => (
        <>
          {item.status === "failed" && (
            <>
              <RoundButton
                icon={Pencil}
                label={t("common:edit")}
                variant="primary"
                onPress={() => editItem(item)}
              />
              <RoundButton
                icon={RefreshCw}
                label={t("common:retry")}
                onPress={() => retryItem(item)}
              />
            </>
          )}
          <RoundButton icon={Trash2} label={t("common:discard")} onPress={() => onDiscard(item)} />
        </>
      ),
    },
  };
}
