import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OpenGap } from "../../core/api/gapFills";
import { formatPeriod } from "../../core/format/periods";
import { formatList } from "../../core/format/text";
import { i18n } from "../../core/i18n/i18n";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Notice } from "../../ui/Notice";

const OBSTACLE_CODES = {
  away: ["on_board", "absent"],
  rest: ["long_period", "short_rest_before", "short_rest_after"],
  notice: ["short_notice"],
  certificate: ["certificate_expires"],
};
const OBSTACLE_GROUPS = ["away", "rest", "notice", "certificate"] as const;

/** "All 4 captains need rest.", "Of 3 captains, 2 need rest and 1 needs more notice." */
function formatObstacles({ roleOnBoard, obstacles }: OpenGap): string {
  const groups = OBSTACLE_GROUPS.map((group) => ({
    group,
    count: obstacles
      .filter(({ code }) => OBSTACLE_CODES[group].includes(code))
      .reduce((sum, { peopleCount }) => sum + peopleCount, 0),
  })).filter(({ count }) => count > 0);
  const count = groups.reduce((sum, group) => sum + group.count, 0);

  if (count === 0) return i18n.t(`fillGaps:open.${roleOnBoard}.nobody`);
  const parts = groups.map((item) => ({
    count: item.count,
    text: i18n.t(`fillGaps:open.${item.group}`, { count: item.count }),
  }));
  if (parts.length === 1) {
    return i18n.t(`fillGaps:open.${roleOnBoard}.all`, { count, obstacle: parts[0]?.text ?? "" });
  }
  return i18n.t(`fillGaps:open.${roleOnBoard}.mixed`, {
    count,
    obstacles: formatList(parts.map((part) => `${part.count} ${part.text}`)),
  });
}

/** Opens the candidates, since a planner may accept a warning that the solver must not. */
export function OpenGapNotice({ gap }: { gap: OpenGap }): ReactElement {
  const { t } = useTranslation("fillGaps");
  const navigation = useAppNavigation();
  const { vesselId, roleOnBoard, start, end } = gap;
  return (
    <Notice
      tone="danger"
      title={t(`open.${roleOnBoard}.title`, { dates: formatPeriod(gap) })}
      message={formatObstacles(gap)}
      action={{
        label: t("open.action"),
        onPress: () => navigation.navigate("GapCandidates", { vesselId, roleOnBoard, start, end }),
      }}
    />
  );
}
