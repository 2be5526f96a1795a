import Camera from "lucide-react-native/icons/camera";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRecentAssignments } from "../core/api/assignments";
import { useOutstandingTotals, useOwnExpenses } from "../core/api/expenses";
import { formatTotals } from "../core/format/money";
import { useAppNavigation } from "../core/navigation/hooks";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";

/** The way from Home to a new claim. */
export function ClaimShortcutCard(): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();
  const totals = useOutstandingTotals() ?? [];
  // Stores what the form suggests from, so that the first claim without a signal has it too.
  useOwnExpenses();
  useRecentAssignments();

  return (
    <Card>
      <CardHeader
        icon={ReceiptText}
        tone="success"
        title={t("title")}
        subtitle={
          totals.length > 0
            ? t("own.homeOutstanding", { total: formatTotals(totals) })
            : t("own.homeCaption")
        }
      />
      <Button
        label={t("newClaim")}
        icon={Camera}
        variant="secondary"
        compact
        onPress={() => navigation.navigate("ClaimForm")}
      />
    </Card>
  );
}
