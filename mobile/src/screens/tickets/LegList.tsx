import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatWeekdayDate } from "../../core/format/dates";
import { joinFacts } from "../../core/format/text";
import { Checkbox } from "../../ui/Checkbox";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { ListRow } from "../../ui/ListRow";
import { Row } from "../../ui/Row";
import type { LegValues } from "./ticketSchema";

interface LegListProps {
  legs: readonly LegValues[];
  shownIndex: number;
  onShow: (index: number) => void;
  onSelect: (index: number, isSelected: boolean) => void;
}

/** Every leg, with the choice of which to save. The last selected one cannot be deselected. */
export function LegList({ legs, shownIndex, onShow, onSelect }: LegListProps): ReactElement {
  const { t } = useTranslation("tickets");
  const selectedCount = legs.filter((leg) => leg.isSelected).length;
  return (
    <Column gap="xs">
      <Divider />
      {legs.map(({ fromAirport, toAirport, departDate, flightNo, isSelected }, index) => {
        const name = t("form.leg", { position: index + 1 });
        const facts = [departDate && formatWeekdayDate(departDate), flightNo];
        return (
          <Row key={index}>
            <Checkbox
              label={t("form.includeLeg", { position: index + 1 })}
              hidesLabel
              value={isSelected}
              disabled={isSelected && selectedCount === 1}
              onChange={(value) => onSelect(index, value)}
            />
            <Column grow>
              <ListRow
                title={fromAirport && toAirport ? `${fromAirport.code} – ${toAirport.code}` : name}
                subtitle={joinFacts(...facts)}
                trailing={index === shownIndex && <Chip tone="info" label={t("form.shown")} />}
                onPress={isSelected ? () => onShow(index) : undefined}
              />
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
