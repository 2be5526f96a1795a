import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { UnsentReadingRow } from "../../components/onBoard/UnsentRow";
import { type BunkerSummary, useUnsentReadings } from "../../core/api/bunker";
import { formatDateTime } from "../../core/format/dates";
import { formatLitres, formatNumber } from "../../core/format/numbers";
import { formatShortName } from "../../core/format/text";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";

const INITIAL_ROW_COUNT = 10;
const ADDITIONAL_ROW_COUNT = 30;

interface ReadingRowProps {
  reading: BunkerSummary["readings"][number];
  /** The interval that ends at `reading`. */
  interval: BunkerSummary["intervals"][number] | undefined;
}

/** Unsent readings, then the stored ones, newest first. Renders nothing without any. */
export function ReadingsCard({
  vesselId,
  summary,
}: {
  vesselId: string;
  summary: BunkerSummary | undefined;
}): ReactElement | null {
  const { t } = useTranslation("bunker");
  const unsentItems = useUnsentReadings(vesselId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const rows = (summary?.readings ?? [])
    .map((reading, index) => ({ reading, interval: summary?.intervals[index - 1] }))
    .reverse();
  if (rows.length + unsentItems.length === 0) return null;

  return (
    <Card gap="sm">
      <CardHeader title={t("overview.readings")} />
      <RowGroup>
        {unsentItems.map((item) => (
          <UnsentReadingRow key={item.id} item={item} />
        ))}
        {rows.slice(0, rowCount).map((row) => (
          <ReadingRow key={row.reading.id} {...row} />
        ))}
      </RowGroup>
      {rows.length > rowCount && (
        <Button
          label={t("overview.showMore")}
          variant="secondary"
          compact
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

function ReadingRow({ reading, interval }: ReadingRowProps): ReactElement {
  const { t } = useTranslation("bunker");
  const navigation = useAppNavigation();
  const isOffice = useCurrentUser().role === "office";
  const isWide = useIsWide();
  const litresPerDay = interval?.litresPerDay ?? null;
  const lines = [`${formatDateTime(reading.takenAt)} · ${formatShortName(reading.userName)}`];
  if (reading.counterReading !== null) {
    lines.push(t("overview.counter", { value: formatNumber(reading.counterReading) }));
  }

  return (
    <ListRow
      title={formatLitres(reading.levelLitres)}
      subtitle={lines.join(isWide ? " · " : "\n")}
      trailing={
        <Column gap="xs" align="flex-end">
          {interval?.isRefuel && <Chip tone="success" label={t("refuel")} />}
          {litresPerDay !== null && (
            <Chip label={t("litresADay", { litres: formatLitres(litresPerDay) })} />
          )}
          {reading.isBackDated && <Chip tone="warning" label={t("overview.backDated")} />}
        </Column>
      }
      onPress={
        isOffice
          ? () => navigation.navigate("BunkerReadingForm", { readingId: reading.id })
          : undefined
      }
    />
  );
}
