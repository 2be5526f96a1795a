import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormScreen, useZodForm } from "../../../components/form";
import { useSetCrewChangeLocation } from "../../../core/api/crewChanges";
import { formatLongDate } from "../../../core/format/dates";
import { useRouteParams } from "../../../core/navigation/hooks";
import { TextField } from "../../../ui/TextField";

const MAX_LOCATION_LENGTH = 200;

const locationSchema = z.object({ location: z.string().trim().max(MAX_LOCATION_LENGTH) });

export function CrewChangeLocationScreen(): ReactElement {
  const { t } = useTranslation("crewChanges");
  const { vesselId, date, location = "" } = useRouteParams<"CrewChangeLocation">();
  const form = useZodForm(locationSchema, { location });
  const update = useSetCrewChangeLocation();
  return (
    <FormScreen
      form={form}
      title={t("label")}
      subtitle={formatLongDate(date)}
      onSubmit={(values) => update.mutateAsync({ vesselId, date, ...values })}
    >
      <FormField form={form} name="location">
        {(field) => (
          <TextField
            label={t("location.label")}
            placeholder={t("location.placeholder")}
            hint={t("location.hint")}
            autoFocus
            {...field}
          />
        )}
      </FormField>
    </FormScreen>
  );
}
