import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../core/api/errors";
import { useVessels } from "../core/api/vessels";
import { SelectField } from "../ui/SelectField";
import type { FieldBinding } from "./form";
import { toOptions } from "./toOptions";

export function VesselField({ error, ...field }: FieldBinding<string>): ReactElement {
  const { t } = useTranslation("planning");
  const { data: vessels, error: loadError } = useVessels();
  return (
    <SelectField
      label={t("fields.vessel")}
      options={toOptions(vessels)}
      error={loadError ? getErrorMessage(loadError) : error}
      {...field}
    />
  );
}
