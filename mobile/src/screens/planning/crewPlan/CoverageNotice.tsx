import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { COVERAGE_TONES } from "../../../components/coverage";
import { useCandidates, type Vacancy } from "../../../core/api/plans";
import { formatDateRange, formatDateTime } from "../../../core/format/dates";
import { hasStarted } from "../../../core/format/periods";
import { joinFacts, preventLineBreaks } from "../../../core/format/text";
import { useAppNavigation } from "../../../core/navigation/hooks";
import type { Tone } from "../../../theme";
import { Notice } from "../../../ui/Notice";
import { getOfferedVacancy } from "../gaps/vacancyPeriods";
import type { CoverageWarning } from "./coverageWarnings";

interface CoverageNoticeProps extends CoverageWarning {
  vesselId: string;
}

export function CoverageNotice({ vesselId, range, gap }: CoverageNoticeProps): ReactElement {
  const { t } = useTranslation(["gaps", "fleet"]);
  const tone = COVERAGE_TONES[range.kind];
  const dates = preventLineBreaks(formatDateRange(range.startDate, range.endDate));
  const title = t("noticeTitle", { kind: t(`fleet:coverageKinds.${range.kind}`), dates });
  if (!gap) {
    const message = range.kind === "no_adn" ? t("noAdn") : undefined;
    return <Notice tone={tone} title={title} message={message} />;
  }
  return (
    <GapNotice
      tone={tone}
      title={title}
      shortage={range.kind === "understaffed" && t("missing", { count: range.missingCount })}
      vacancy={{ vesselId, roleOnBoard: gap.roleOnBoard, start: gap.start, end: gap.end }}
    />
  );
}

interface GapNoticeProps {
  tone: Tone;
  title: string;
  shortage: string | false;
  vacancy: Vacancy;
}

function GapNotice({ tone, title, shortage, vacancy }: GapNoticeProps): ReactElement {
  const { t } = useTranslation("gaps");
  const navigation = useAppNavigation();
  const count = useCandidates(getOfferedVacancy(vacancy)).data?.eligibleCount;
  // The title names whole days, but the gap opens when the leaver goes, often on the day before.
  const opening =
    !hasStarted(vacancy) &&
    preventLineBreaks(t("opensAt", { time: formatDateTime(vacancy.start) }));
  const options = count ? t(`free.${vacancy.roleOnBoard}`, { count }) : t("seeOptions");
  return (
    <Notice
      tone={tone}
      title={title}
      message={joinFacts(opening, shortage, options)}
      action={{ label: t("fill"), onPress: () => navigation.navigate("GapCandidates", vacancy) }}
    />
  );
}
