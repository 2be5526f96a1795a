import Plus from "lucide-react-native/icons/plus";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "../../components/form";
import { QueryFallback } from "../../components/QueryView";
import { type Absence, useDeleteAbsence, useRecentAbsences } from "../../core/api/absences";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { sizes } from "../../theme";
import { Card } from "../../ui/Card";
import { EmptyView } from "../../ui/EmptyView";
import { ListScreen } from "../../ui/ListScreen";
import type { TableDefinition } from "../../ui/Table";
import { TitleCell } from "../../ui/TitleCell";
import { AbsenceRow, AbsenceStatusChip, formatAbsenceDates } from "./AbsenceRow";

export function MyAbsencesScreen(): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const query = useRecentAbsences(useCurrentUser().id);

  const table: TableDefinition<Absence> = {
    actions: { width: sizes.touchTarget, render: renderWithdrawButton },
    columns: [
      {
        title: t("absence.kind"),
        renderCell: ({ kind }) => <TitleCell title={t(`absenceKinds.${kind}`)} />,
      },
      { title: t("columns.dates"), flex: 2, renderCell: formatAbsenceDates },
      {
        title: t("columns.status"),
        align: "left",
        renderCell: ({ kind, status }) => kind === "leave" && <AbsenceStatusChip status={status} />,
      },
    ],
  };

  return (
    <ListScreen
      title={t("leave.mine")}
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
      mainAction={{
        icon: Plus,
        label: t("leave.request"),
        onPress: () => navigation.navigate("AbsenceForm"),
      }}
      items={query.data ?? []}
      getKey={(absence) => absence.id}
      table={table}
      renderItem={(absence) => (
        <Card>
          <AbsenceRow absence={absence} action={renderWithdrawButton(absence)} />
        </Card>
      )}
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={TreePalm}
            title={t("leave.emptyTitle")}
            message={t("leave.explanation")}
          />
        </QueryFallback>
      }
    />
  );
}

/** The key resets the button's dialog when the list recycles its row. */
function renderWithdrawButton(absence: Absence): ReactNode {
  return absence.status === "requested" && <WithdrawButton key={absence.id} absence={absence} />;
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
