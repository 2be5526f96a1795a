import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../ui/Text";
import { StatusButtons } from "./StatusButtons";
import { formatPayouts } from "./claimText";
import type { ClaimActions } from "./useClaimActions";
import type { ClaimSelection } from "./useClaimSelection";

interface SelectionBarProps {
  selection: ClaimSelection;
  actions: ClaimActions;
}

export function SelectionBar({
  selection: { expenses },
  actions,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation("expenses");
  return (
    <>
      <Text role="status" variant="bodyStrong" align="center">
        {t("inbox.selectedCount", { count: expenses.length })} · {formatPayouts(expenses)}
      </Text>
      <StatusButtons expenses={expenses} actions={actions} />
    </>
  );
}
