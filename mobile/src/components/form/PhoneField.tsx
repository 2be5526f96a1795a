import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField, type TextFieldProps } from "../../ui/TextField";

/** The server checks the format, and names this field when it refuses one. */
export const phoneSchema = z.string().trim().max(30);

export function PhoneField(props: Omit<TextFieldProps, "label">): ReactElement {
  const { t } = useTranslation("people");
  return (
    <TextField label={t("fields.phone")} inputMode="tel" autoComplete="off" optional {...props} />
  );
}
