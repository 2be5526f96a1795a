import Fuel from "lucide-react-native/icons/fuel";
import Plus from "lucide-react-native/icons/plus";
import Ship from "lucide-react-native/icons/ship";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportButton } from "../../components/ExportButton";
import { LastUpdated } from "../../components/LastUpdated";
import { QueryFallback } from "../../components/QueryView";
import { getBunkerFigures } from "../../components/onBoard/bunkerFigures";
import { type BunkerStatus, useBunkerStatuses } from "../../core/api/bunker";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { formatRelativeDay } from "../../core/format/dates";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { EmptyView } from "../../ui/EmptyView";
import { Figures } from "../../ui/Figures";
import { IconTile } from "../../ui/IconTile";
import { ListScreen } from "../../ui/ListScreen";
import { Row } from "../../ui/Row";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";
import { FleetBunkerSummary } from "./FleetBunkerSummary";

const FIGURE_NAMES = ["level", "perDay", "lastsUntil"] as const;

function getEmptyTime({ emptyAt }: BunkerStatus): number {
  return emptyAt ? Date.parse(emptyAt) : Number.MAX_SAFE_INTEGER;
}

/** Overdue readings first, then the vessel that runs out first. */
function compareUrgency(first: BunkerStatus, second: BunkerStatus): number {
  return (
    Number(second.isOverdue) - Number(first.isOverdue) || getEmptyTime(first) - getEmptyTime(second)
  );
}

export function FleetBunkerScreen(): ReactElement {
  const { t } = useTranslation(["bunker", "fleet"]);
  const navigation = useAppNavigation();
  const query = useBunkerStatuses();
  const statuses = [...(query.data ?? [])].sort(compareUrgency);

  function openVessel({ vesselId }: BunkerStatus): void {
    navigation.navigate("VesselDetail", { vesselId, tab: "bunker" });
  }

  const table: TableDefinition<BunkerStatus> = {
    onRowPress: openVessel,
    columns: [
      { title: t("fleet.vessel"), flex: 2, renderCell: (status) => <VesselName status={status} /> },
      ...FIGURE_NAMES.map((name) => ({
        title: t(name),
        align: "right" as const,
        renderCell: (status: BunkerStatus) => <FigureCell status={status} name={name} />,
      })),
      {
        title: t("lastBunker"),
        flex: 1.5,
        align: "right",
        renderCell: (status) => <ReadingAge status={status} />,
      },
    ],
  };

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("fleet.subtitle")}
      actions={statuses.length > 0 && <ExportButton kind="bunker" />}
      items={statuses}
      getKey={(status) => status.vesselId}
      table={table}
      renderItem={(status) => (
        <Card onPress={() => openVessel(status)}>
          <Row justify="space-between">
            <VesselName status={status} />
            <ReadingAge status={status} />
          </Row>
          <Figures items={Object.values(getBunkerFigures(status))} equalWidths />
        </Card>
      )}
      header={statuses.length > 0 && <FleetBunkerSummary statuses={statuses} />}
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={Fuel}
            title={t("fleet.emptyTitle")}
            message={t("fleet.emptyMessage")}
            action={{
              label: t("fleet:addVessel"),
              icon: Plus,
              onPress: () => navigation.navigate("VesselForm"),
            }}
          />
        </QueryFallback>
      }
      end={<LastUpdated query={query} />}
      onRefresh={refetchActiveQueries}
    />
  );
}

function VesselName({ status }: { status: BunkerStatus }): ReactElement {
  return (
    <Row gap="md" grow>
      <IconTile icon={Ship} />
      <Text variant="subheading">{status.vesselName}</Text>
    </Row>
  );
}

function FigureCell({
  status,
  name,
}: {
  status: BunkerStatus;
  name: (typeof FIGURE_NAMES)[number];
}): ReactElement {
  const { value, color } = getBunkerFigures(status)[name];
  return (
    <Text variant={name === "level" || color ? "bodyStrong" : "body"} color={color} tabular>
      {value}
    </Text>
  );
}

function ReadingAge({
  status: { lastBunkerAt, isOverdue },
}: {
  status: BunkerStatus;
}): ReactElement {
  const { t } = useTranslation("bunker");
  const label = lastBunkerAt ? formatRelativeDay(lastBunkerAt) : t("noReading");
  return isOverdue ? (
    <Chip tone="danger" icon={TriangleAlert} label={label} />
  ) : (
    <Chip label={label} />
  );
}
