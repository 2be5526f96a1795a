/** The parts of a vessel that the phone's card and the computer's table row share. */
import Fuel from "lucide-react-native/icons/fuel";
import Ship from "lucide-react-native/icons/ship";
import ShipWheel from "lucide-react-native/icons/ship-wheel";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findFirstShortage } from "../../components/coverage";
import { CoverageChips } from "../../components/CoverageChips";
import { CoverageStrip } from "../../components/CoverageStrip";
import type { Dashboard, DashboardVessel } from "../../core/api/dashboard";
import { formatRelativeDay } from "../../core/format/dates";
import { formatShortName } from "../../core/format/text";
import { Column } from "../../ui/Column";
import { IconLabel } from "../../ui/IconLabel";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

export type Horizon = Pick<Dashboard, "today" | "dayCount">;

interface VesselProps {
  vessel: DashboardVessel;
}

export function VesselIdentity({ vessel }: VesselProps): ReactElement {
  const { t } = useTranslation("fleet");
  return (
    <Row gap="md">
      <IconTile icon={Ship} />
      <Column grow>
        <Text variant="subheading">{vessel.name}</Text>
        <IconLabel
          icon={ShipWheel}
          label={vessel.captainName ? formatShortName(vessel.captainName) : t("nobodyInCommand")}
        />
      </Column>
    </Row>
  );
}

export function CrewCount({ vessel, horizon }: VesselProps & { horizon: Horizon }): ReactElement {
  // A vessel that is out of service has no shortage, regardless of its crew count.
  const isShortToday =
    vessel.crewCount < vessel.minCrew &&
    findFirstShortage(vessel.coverage)?.startDate === horizon.today;
  return (
    <Text
      variant="subheading"
      color={isShortToday ? "danger" : "primary"}
    >{`${vessel.crewCount} / ${vessel.minCrew}`}</Text>
  );
}

export function VesselCoverage({
  vessel,
  horizon,
}: VesselProps & { horizon: Horizon }): ReactElement {
  return (
    <Column gap="sm">
      <CoverageChips coverage={vessel.coverage} today={horizon.today} />
      <CoverageStrip
        coverage={vessel.coverage}
        startDate={horizon.today}
        dayCount={horizon.dayCount}
      />
    </Column>
  );
}

export function LastBunker({ vessel }: VesselProps): ReactElement {
  const { t } = useTranslation("fleet");
  const label = vessel.lastBunkerAt ? formatRelativeDay(vessel.lastBunkerAt) : t("noReading");
  return (
    <IconLabel
      icon={Fuel}
      label={label}
      description={`${t(vessel.isBunkerOverdue ? "bunkerOverdue" : "columns.lastBunker")}: ${label}`}
      tone={vessel.isBunkerOverdue ? "danger" : "neutral"}
    />
  );
}
