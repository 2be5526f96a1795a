import type { LucideIcon } from "lucide-react-native";
import Anchor from "lucide-react-native/icons/anchor";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatDate } from "../core/format/dates";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { COVERAGE_TONES, type CoverageKind, type CoverageRange } from "./coverage";

const COVERAGE_ICONS: Record<CoverageKind, LucideIcon> = {
  understaffed: TriangleAlert,
  no_captain: TriangleAlert,
  handover_gap: Clock,
  no_adn: Flame,
  out_of_service: Anchor,
};

interface CoverageChipsProps {
  coverage: readonly CoverageRange[];
  today: string;
}

/** One chip for the first occurrence of each kind of warning. */
export function CoverageChips({ coverage, today }: CoverageChipsProps): ReactElement {
  const { t } = useTranslation("fleet");
  const firstRanges = coverage.filter(
    (range) => coverage.find(({ kind }) => kind === range.kind) === range,
  );
  return (
    <Row gap="xs" wrap>
      {firstRanges.length === 0 && (
        <Chip label={t("fullyCrewed")} tone="success" icon={CircleCheck} />
      )}
      {firstRanges.map(({ kind, startDate }) => (
        <Chip
          key={kind}
          tone={COVERAGE_TONES[kind]}
          icon={COVERAGE_ICONS[kind]}
          label={t(startDate <= today ? "warningNow" : "warningFrom", {
            warning: t(`coverageKinds.${kind}`),
            date: formatDate(startDate),
          })}
        />
      ))}
    </Row>
  );
}
