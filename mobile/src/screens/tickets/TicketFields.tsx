import { type ReactElement, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type FieldBinding, FormField } from "../../components/form";
import { DateField } from "../../ui/DateField";
import { FieldPair } from "../../ui/FieldPair";
import { TextField } from "../../ui/TextField";
import { TimeField } from "../../ui/TimeField";
import { AirportField } from "./AirportField";
import { type TicketForm, inferArrivalDate } from "./ticketSchema";
import type { SuggestionKey } from "./ticketValues";

const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false } as const;

interface TicketFieldsProps {
  form: TicketForm;
  /** The leg to show. Remount the component when it changes. */
  index: number;
  flaggedKeys?: readonly SuggestionKey[];
  onEdit?: (key: SuggestionKey) => void;
}

/** Keeps the arrival date in step with the other fields, unless it was set to another date. */
function useInferredArrivalDate(form: TicketForm, index: number): void {
  const inferredDate = inferArrivalDate(useWatch({ control: form.control, name: `legs.${index}` }));
  const previousInferredDate = useRef(inferredDate);
  useEffect(() => {
    const name = `legs.${index}.arriveDate` as const;
    const date = form.getValues(name);
    if (date !== inferredDate && (date === null || date === previousInferredDate.current))
      form.setValue(name, inferredDate, { shouldValidate: true });
    previousInferredDate.current = inferredDate;
  }, [form, index, inferredDate]);
}

export function TicketFields({
  form,
  index,
  flaggedKeys = [],
  onEdit,
}: TicketFieldsProps): ReactElement {
  const { t } = useTranslation("tickets");
  useInferredArrivalDate(form, index);

  function bindField<Value>(field: FieldBinding<Value>, key: SuggestionKey): FieldBinding<Value> {
    function onChange(value: Value): void {
      onEdit?.(key);
      field.onChange(value);
      // The rules span fields, so an error can go away through a change in another one.
      if (form.formState.errors.legs?.[index]) void form.trigger(`legs.${index}`);
    }
    return { ...field, onChange };
  }

  function bindText(field: FieldBinding<string>, key: SuggestionKey) {
    const flag = flaggedKeys.includes(key) ? t("form.check") : undefined;
    return { ...bindField(field, key), flag };
  }

  function bindPicker<Value>(field: FieldBinding<Value>, key: SuggestionKey) {
    const isFlagged = flaggedKeys.includes(key);
    const hint = isFlagged ? t("form.check") : undefined;
    return { ...bindField(field, key), isFlagged, hint };
  }

  return (
    <>
      <FieldPair isCompact>
        <FormField form={form} name={`legs.${index}.airline`}>
          {(field) => (
            <TextField label={t("fields.airline")} {...bindText(field, `${index}.airline`)} />
          )}
        </FormField>
        <FormField form={form} name={`legs.${index}.flightNo`}>
          {(field) => (
            <TextField
              label={t("fields.flightNo")}
              {...CODE_INPUT_PROPS}
              {...bindText(field, `${index}.flightNo`)}
            />
          )}
        </FormField>
      </FieldPair>
      <FieldPair isCompact>
        {(["fromAirport", "toAirport"] as const).map((name) => (
          <FormField key={name} form={form} name={`legs.${index}.${name}`}>
            {(field) => (
              <AirportField
                label={t(`fields.${name}`)}
                {...bindPicker(field, `${index}.${name}`)}
              />
            )}
          </FormField>
        ))}
      </FieldPair>
      {(["depart", "arrive"] as const).map((event) => (
        <FieldPair key={event} isCompact>
          <FormField form={form} name={`legs.${index}.${event}Date`}>
            {(field) => (
              <DateField
                label={t(`fields.${event}Date`)}
                {...bindPicker(field, `${index}.${event}Local`)}
                hint={undefined}
              />
            )}
          </FormField>
          <FormField form={form} name={`legs.${index}.${event}Time`}>
            {(field) => (
              <TimeField
                label={t(`fields.${event}Time`)}
                {...bindText(field, `${index}.${event}Local`)}
              />
            )}
          </FormField>
        </FieldPair>
      ))}
      <FieldPair isCompact>
        <FormField form={form} name="bookingRef">
          {(field) => (
            <TextField
              label={t("fields.bookingRef")}
              {...CODE_INPUT_PROPS}
              {...bindText(field, "bookingRef")}
            />
          )}
        </FormField>
        <FormField form={form} name="passengerName">
          {(field) => (
            <TextField
              label={t("fields.passengerName")}
              autoCapitalize="words"
              autoCorrect={false}
              {...bindText(field, "passengerName")}
            />
          )}
        </FormField>
      </FieldPair>
    </>
  );
}
