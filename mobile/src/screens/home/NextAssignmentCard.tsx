import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../core/api/client";
import { formatRelativeDay } from "../../core/format/dates";
import { formatPeriod } from "../../core/format/periods";
import { useAppNavigation, useOpenTab } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { ListRow } from "../../ui/ListRow";
import { Panel } from "../../ui/Panel";
import { TextLink } from "../../ui/TextLink";

export function NextAssignmentCard({
  assignment,
}: {
  assignment: Schemas["AssignmentDetail"];
}): ReactElement {
  const { t } = useTranslation(["crewHome", "common"]);
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return (
    <Card>
      <CardHeader
        title={t("nextAssignment")}
        icon={CalendarDays}
        tone="warning"
        trailing={<TextLink label={t("schedule")} onPress={() => openTab("Schedule")} />}
      />
      <Panel>
        <ListRow
          title={assignment.vesselName}
          subtitle={`${formatPeriod(assignment)} · ${t(`common:roles.${assignment.roleOnBoard}`)}`}
          trailing={<Chip label={formatRelativeDay(assignment.start)} tone="info" />}
          onPress={() => navigation.navigate("AssignmentDetail", { assignmentId: assignment.id })}
        />
      </Panel>
    </Card>
  );
}
