import { useTranslation } from "react-i18next";

import { formatDate } from "../../core/format/dates";
import { formatMoney } from "../../core/format/money";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";
import { TitleCell } from "../../ui/TitleCell";
import { ClaimThumbnail } from "./ClaimRow";
import { describeContent } from "./claimText";
import type { OwnClaim } from "./useOwnClaims";

export function useOwnClaimTable(): TableDefinition<OwnClaim> {
  const { t } = useTranslation("expenses");
  return {
    onRowPress: (claim) => claim.onOpen(),
    columns: [
      {
        title: t("claim"),
        flex: 3,
        renderCell: ({ content, thumbnail, refusalReason, reimbursementText }) => (
          <TitleCell
            leading={<ClaimThumbnail location={thumbnail} />}
            title={describeContent(content).title}
            subtitle={refusalReason || reimbursementText}
            subtitleColor={refusalReason ? "danger" : "secondary"}
          />
        ),
      },
      { title: t("fields.spentOn"), renderCell: ({ content }) => formatDate(content.spentOn) },
      {
        title: t("fields.category"),
        renderCell: ({ content }) => t(`category.${content.category}`),
      },
      { title: t("fields.status"), align: "left", renderCell: (claim) => claim.statusChip },
      {
        title: t("fields.amount"),
        align: "right",
        renderCell: ({ content }) => (
          <Text variant="subheading" tabular>
            {formatMoney(content.amount, content.currency)}
          </Text>
        ),
      },
    ],
  };
}
