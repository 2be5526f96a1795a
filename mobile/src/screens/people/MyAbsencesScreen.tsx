import Plus from "lucide-react-native/icons/plus";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "../../components/form";
import { QueryFallback } from "../../components/QueryView";
import { type Absence, useDeleteAbsence, useRecentAbsences } from "../../core/api/absences";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { EmptyView } from "../../ui/EmptyView";
import { Screen } from "../../ui/Screen";
import { AbsenceRow, formatAbsenceDates } from "./AbsenceRow";

export function MyAbsencesScreen(): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const query = useRecentAbsences(useCurrentUser().id);
  const absences = query.data ?? [];
  const isWide = useIsWide();
  const requestButton = (
    <Button
      icon={Plus}
      label={t("leave.request")}
      compact={isWide}
      onPress={() => navigation.navigate("AbsenceForm")}
    />
  );

  return (
    <Screen
      title={t("leave.mine")}
      narrow
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
      actions={isWide && requestButton}
      footer={!isWide && requestButton}
    >
      {absences.map((absence) => (
        <Card key={absence.id}>
          <AbsenceRow
            absence={absence}
            action={absence.status === "requested" && <WithdrawButton absence={absence} />}
          />
        </Card>
      ))}
      {absences.length === 0 && (
        <QueryFallback query={query}>
          <EmptyView
            icon={TreePalm}
            title={t("leave.emptyTitle")}
            message={t("leave.explanation")}
          />
        </QueryFallback>
      )}
    </Screen>
  );
}

function WithdrawButton({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation("people");
  const deleteAbsence = useDeleteAbsence();
  return (
    <DeleteButton
      label={t("leave.withdraw")}
      title={t("leave.withdrawTitle")}
      message={formatAbsenceDates(absence)}
      deletedMessage={t("leave.withdrawn")}
      onDelete={() => deleteAbsence.mutateAsync(absence.id)}
    />
  );
}
