import Camera from "lucide-react-native/icons/camera";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRecentAssignments } from "../../core/api/assignments";
import { useOutstandingTotals, useOwnExpenses } from "../../core/api/expenses";
import { formatTotals } from "../../core/format/money";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Icon } from "../../ui/Icon";

/** The way from Home to a new claim. */
export function ClaimShortcutCard(): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();
  const totals = useOutstandingTotals() ?? [];
  // Stores what the form suggests from, so that the first claim without a signal has it too.
  useOwnExpenses();
  useRecentAssignments();

  return (
    <Card onPress={() => navigation.navigate("ClaimForm")}>
      <CardHeader
        icon={Camera}
        tone="success"
        title={t("newClaim")}
        subtitle={
          totals.length > 0
            ? t("own.homeOutstanding", { total: formatTotals(totals) })
            : t("own.homeCaption")
        }
        trailing={<Icon icon={Plus} size="large" color="link" />}
      />
    </Card>
  );
}
