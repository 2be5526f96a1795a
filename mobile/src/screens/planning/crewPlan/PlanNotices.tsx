import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FillGapsButton } from "../../../components/FillGapsButton";
import type { VesselPlan } from "../../../core/api/plans";
import { formatPeriod } from "../../../core/format/periods";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { useIsWide } from "../../../theme";
import { Column } from "../../../ui/Column";
import { Notice } from "../../../ui/Notice";
import { CollapsedList } from "../../../ui/CollapsedList";
import { formatReason } from "../../../components/formatReasons";
import { CoverageNotice } from "./CoverageNotice";
import { listCoverageWarnings } from "./coverageWarnings";

const INITIAL_NOTICE_COUNT = 4;

/** The coverage warnings by date, then the ticket, rest and certificate warnings. */
export function PlanNotices({ plan }: { plan: VesselPlan }): ReactElement {
  const { t } = useTranslation(["gaps", "tickets"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const coverageNotices = listCoverageWarnings(plan.vessel).map(({ range, gap }) => (
    <CoverageNotice
      key={`${range.kind}-${range.startDate}`}
      vesselId={plan.vessel.id}
      range={range}
      gap={gap}
    />
  ));
  const assignmentWarnings = [
    ...plan.ticketWarnings.map(({ assignmentId, userName, flightNo, code }) => ({
      assignmentId,
      title: `${userName}, ${flightNo}`,
      message: t(`tickets:warnings.${code}`),
    })),
    ...plan.warnings.map((warning) => ({
      assignmentId: warning.assignmentId,
      title: `${warning.userName}, ${formatPeriod(warning)}`,
      message: formatReason(warning.reason),
    })),
  ];
  const assignmentNotices = assignmentWarnings.map(({ assignmentId, ...texts }, index) => (
    <Notice
      key={index}
      tone="warning"
      {...texts}
      action={{
        label: t("review"),
        onPress: () => navigation.navigate("CrewChangeDetail", { assignmentId }),
      }}
    />
  ));
  const notices = [...coverageNotices, ...assignmentNotices];
  return (
    <Column gap="sm">
      {coverageNotices.length === 0 && (
        <Notice tone="success" title={t("fullyCrewed", { count: plan.dayCount })} />
      )}
      <CollapsedList
        initialCount={INITIAL_NOTICE_COUNT}
        expandLabel={t("showAll", { count: notices.length })}
      >
        {notices}
      </CollapsedList>
      {plan.vessel.gaps.length > 0 && (
        <Column align={isWide ? "flex-start" : "stretch"}>
          <FillGapsButton vesselId={plan.vessel.id} />
        </Column>
      )}
    </Column>
  );
}
