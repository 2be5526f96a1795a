import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordsCard } from "../../components/RecordsCard";
import { type Absence, useRecentAbsences } from "../../core/api/absences";
import type { User } from "../../core/api/users";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { AbsenceRow, formatAbsenceDates } from "./AbsenceRow";

export function AbsencesCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const addAction = {
    label: t("absence.add"),
    onPress: () => navigation.navigate("AbsenceForm", { userId: person.id }),
  };

  function renderAbsence(absence: Absence): ReactElement {
    const isUndecided = absence.status === "requested";
    const openAbsence = (): void =>
      navigation.navigate(isUndecided ? "LeaveRequest" : "AbsenceForm", { absenceId: absence.id });
    if (!isUndecided)
      return <AbsenceRow key={absence.id} absence={absence} onPress={openAbsence} />;
    return (
      <ListRow
        key={absence.id}
        title={t("leave.requestTitle")}
        subtitle={formatAbsenceDates(absence)}
        action={<Button compact label={t("leave.decide")} onPress={openAbsence} />}
        onPress={openAbsence}
      />
    );
  }

  return (
    <RecordsCard
      title={t("absence.title")}
      icon={CalendarOff}
      tone="warning"
      query={useRecentAbsences(person.id)}
      emptyMessage={t("absence.empty")}
      addAction={person.active ? addAction : undefined}
      renderItem={renderAbsence}
    />
  );
}
