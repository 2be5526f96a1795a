import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordsCard } from "../../components/RecordsCard";
import { type Absence, useRecentAbsences } from "../../core/api/absences";
import type { User } from "../../core/api/users";
import { useAppNavigation } from "../../core/navigation/hooks";
import { AbsenceRow } from "./AbsenceRow";

export function AbsencesCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const addAction = {
    label: t("absence.add"),
    onPress: () => navigation.navigate("AbsenceForm", { userId: person.id }),
  };

  function openAbsence({ id, status }: Absence): void {
    navigation.navigate(status === "requested" ? "LeaveRequest" : "AbsenceForm", { absenceId: id });
  }

  return (
    <RecordsCard
      title={t("absence.title")}
      icon={CalendarOff}
      tone="warning"
      query={useRecentAbsences(person.id)}
      emptyMessage={t("absence.empty")}
      addAction={person.active ? addAction : undefined}
      renderItem={(absence) => (
        <AbsenceRow key={absence.id} absence={absence} onPress={() => openAbsence(absence)} />
      )}
    />
  );
}
