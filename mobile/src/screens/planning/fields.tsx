/** Fields and rules that the planning forms share. */
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { FieldBinding } from "../../components/form";
import type { EditScope, RoleOnBoard } from "../../core/api/assignments";
import { ChoiceField } from "../../ui/ChoiceField";

export const DEFAULT_CHANGE_TIME = "12:00";

export const roleSchema = z.enum(["captain", "crew"]);
export const scopeSchema = z.enum(["this", "following"]);

interface FormWithRole {
  getFieldState: (name: "roleOnBoard") => { isDirty: boolean };
  resetField: (name: "roleOnBoard", options: { defaultValue: RoleOnBoard }) => void;
}

/** Sets the role on board, unless the planner has chosen one. */
export function suggestRole(form: FormWithRole, role: RoleOnBoard): void {
  if (!form.getFieldState("roleOnBoard").isDirty) {
    form.resetField("roleOnBoard", { defaultValue: role });
  }
}

export function RoleField(field: FieldBinding<RoleOnBoard>): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const options = roleSchema.options.map((value) => ({ value, label: t(`common:roles.${value}`) }));
  return <ChoiceField label={t("fields.role")} options={options} {...field} />;
}

export function ScopeField(field: FieldBinding<EditScope>): ReactElement {
  const { t } = useTranslation("planning");
  const options = scopeSchema.options.map((value) => ({ value, label: t(`scope.${value}`) }));
  const hint = field.value === "following" ? t("scope.followingHint") : undefined;
  return <ChoiceField label={t("scope.label")} hint={hint} options={options} {...field} />;
}
