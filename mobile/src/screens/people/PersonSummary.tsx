import Thermometer from "lucide-react-native/icons/thermometer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import type { Schemas } from "../../core/api/client";
import { type User, useWorkSummary } from "../../core/api/users";
import { formatPosition } from "../../core/format/people";
import { formatPeriod } from "../../core/format/periods";
import { formatReason } from "../../components/formatReasons";
import { useAppNavigation } from "../../core/navigation/hooks";
import { sizes } from "../../theme";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Skeleton } from "../../ui/Skeleton";
import { SummaryCard } from "../../ui/SummaryCard";
import { Text } from "../../ui/Text";
import { usePersonStatus } from "./usePersonStatus";

const MAX_WARNING_COUNT = 3;

/** An expiring certificate warns on every later assignment; the first of those is enough here. */
function listFirstOccurrences(
  warnings: Schemas["AssignmentWarning"][],
): Schemas["AssignmentWarning"][] {
  const texts = warnings.map(({ reason }) => formatReason(reason));
  return warnings.filter(({ reason }, index) => texts.indexOf(formatReason(reason)) === index);
}

/** Where a person is now, their days on board, and their nearest rest and certificate warnings. */
export function PersonSummary({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const personStatus = usePersonStatus()(person);
  const query = useWorkSummary(person.id);
  const warnings = listFirstOccurrences(query.data?.warnings ?? []);

  return (
    <>
      <SummaryCard
        label={t("now")}
        headline={personStatus?.label ?? formatPosition(person)}
        caption={personStatus?.until}
      >
        <Divider />
        <Text variant="label" color="secondary">
          {t("daysOnBoard")}
        </Text>
        <QueryView query={query} skeleton={<Skeleton height={sizes.touchTarget} />}>
          {({ years }) => (
            <Row align="flex-start">
              {years.map((year) => (
                <YearFigure key={year.year} year={year} />
              ))}
            </Row>
          )}
        </QueryView>
        {person.active && (
          <Button
            variant="contrast"
            icon={Thermometer}
            label={t("absence.reportSick")}
            onPress={() => navigation.navigate("AbsenceForm", { userId: person.id, kind: "sick" })}
          />
        )}
      </SummaryCard>
      {warnings.slice(0, MAX_WARNING_COUNT).map((warning) => (
        <Notice
          key={formatReason(warning.reason)}
          tone="warning"
          title={formatReason(warning.reason)}
          message={t("warningPeriod", { dates: formatPeriod(warning) })}
          action={{
            label: t("check"),
            onPress: () =>
              navigation.navigate("CrewChangeDetail", { assignmentId: warning.assignmentId }),
          }}
        />
      ))}
      {warnings.length > MAX_WARNING_COUNT && (
        <Text variant="caption" color="secondary" align="center">
          {t("laterWarnings", { count: warnings.length - MAX_WARNING_COUNT })}
        </Text>
      )}
    </>
  );
}

function YearFigure({ year }: { year: Schemas["YearOnBoard"] }): ReactElement {
  const { t } = useTranslation("people");
  return (
    <Column grow accessible>
      <Text variant="caption" color="secondary">
        {year.year}
      </Text>
      <Text variant="heading">{year.sailedDayCount}</Text>
      {year.plannedDayCount > 0 && (
        <Text variant="caption" color="secondary">
          {t("plannedDays", { count: year.plannedDayCount })}
        </Text>
      )}
    </Column>
  );
}
