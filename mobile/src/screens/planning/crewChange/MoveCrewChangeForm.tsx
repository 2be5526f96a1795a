import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  dateSchema,
  FormField,
  FormScreen,
  timeSchema,
  useZodForm,
} from "../../../components/form";
import { useMoveCrewChange, type CrewChange } from "../../../core/api/crewChanges";
import { formatLongDate, formatTime, toTimestamp } from "../../../core/format/dates";
import { Checkbox } from "../../../ui/Checkbox";
import { Column } from "../../../ui/Column";
import { DateField } from "../../../ui/DateField";
import { Notice } from "../../../ui/Notice";
import { Row } from "../../../ui/Row";
import { Text } from "../../../ui/Text";
import { TimeField } from "../../../ui/TimeField";

const moveSchema = z.object({
  date: dateSchema,
  time: timeSchema,
  /** The participants who keep their time. */
  excludedIds: z.array(z.string()),
});

/** Moves the earliest participant to the new time, and the others by the same amount. */
export function MoveCrewChangeForm({ crewChange }: { crewChange: CrewChange }): ReactElement {
  const { t } = useTranslation("crewChanges");
  const { vesselName, date, joiners, leavers } = crewChange;
  const participants = [
    ...joiners.map((joiner) => ({ ...joiner, direction: "boards" as const })),
    ...leavers.map((leaver) => ({ ...leaver, direction: "leaves" as const })),
  ];
  const earliestTime = Math.min(...participants.map(({ time }) => Date.parse(time)));
  const form = useZodForm(moveSchema, { date, time: formatTime(earliestTime), excludedIds: [] });
  const move = useMoveCrewChange();

  function saveMove(values: z.output<typeof moveSchema>): Promise<unknown> {
    const getMovedIds = (group: CrewChange["joiners"]): string[] =>
      group
        .map(({ assignmentId }) => assignmentId)
        .filter((id) => !values.excludedIds.includes(id));
    return move.mutateAsync({
      joinerIds: getMovedIds(joiners),
      leaverIds: getMovedIds(leavers),
      time: toTimestamp(values.date, values.time),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t("move.title")}
      subtitle={`${vesselName} · ${formatLongDate(date)}`}
      submitLabel={t("move.action")}
      savedMessage={t("move.done")}
      onSubmit={saveMove}
    >
      <Row gap="md" align="flex-start">
        <FormField form={form} name="date">
          {(field) => <DateField label={t("move.date")} grow {...field} />}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <TimeField label={t("move.time")} grow {...field} />}
        </FormField>
      </Row>
      <FormField form={form} name="excludedIds">
        {({ value: excludedIds, onChange }) => (
          <Column gap="xs">
            <Text variant="captionStrong">{t("move.people")}</Text>
            {participants.map(({ assignmentId, userName, direction, time }) => (
              <Checkbox
                key={`${assignmentId}-${direction}`}
                label={userName}
                hint={t(`${direction}At`, { time: formatTime(time) })}
                value={!excludedIds.includes(assignmentId)}
                onChange={(isMoved) =>
                  onChange(
                    isMoved
                      ? excludedIds.filter((id) => id !== assignmentId)
                      : [...excludedIds, assignmentId],
                  )
                }
              />
            ))}
          </Column>
        )}
      </FormField>
      <Notice message={t("move.effect")} />
    </FormScreen>
  );
}
