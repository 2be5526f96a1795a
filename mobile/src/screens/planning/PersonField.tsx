import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RoleOnBoard } from "../../core/api/assignments";
import { getErrorMessage } from "../../core/api/errors";
import type { Availability } from "../../core/api/plans";
import { formatPosition } from "../../core/format/people";
import { Avatar } from "../../ui/Avatar";
import type { SelectOption } from "../../ui/OptionSheet";
import { SelectField } from "../../ui/SelectField";
import type { FieldBinding } from "../../components/form";
import { formatConflict } from "../../components/formatReasons";

interface PersonFieldProps extends FieldBinding<string> {
  label: string;
  hint?: string;
  availability: UseQueryResult<Availability[]>;
  /** People with this role are listed first. */
  roleOnBoard: RoleOnBoard;
  /** Receives the usual role of a chosen person. */
  onRoleSuggested?: (role: RoleOnBoard) => void;
  /** Listed first, unless `availability` has an entry with the same value. */
  extraOption?: SelectOption<string>;
}

function compareSuitability(first: Availability, second: Availability, role: RoleOnBoard): number {
  return (
    Number(first.conflict !== null) - Number(second.conflict !== null) ||
    Number(first.role !== role) - Number(second.role !== role)
  );
}

/** Lists free people first. Busy people show why, and stay selectable since dates can change. */
export function PersonField({
  availability,
  roleOnBoard,
  extraOption,
  onChange,
  onRoleSuggested,
  hint,
  error,
  ...field
}: PersonFieldProps): ReactElement {
  const { t } = useTranslation("planning");
  const people = availability.data ?? [];
  const conflict = people.find(({ userId }) => userId === field.value)?.conflict;

  function buildOption({ userId, name, role, rank, conflict }: Availability): SelectOption<string> {
    return {
      value: userId,
      label: name,
      leading: <Avatar name={name} />,
      description: conflict
        ? formatConflict(conflict)
        : t("form.free", { role: formatPosition({ role, rank }) }),
      descriptionColor: conflict ? "warning" : "secondary",
    };
  }

  function selectPerson(selectedId: string): void {
    onChange(selectedId);
    const isCaptain = people.some(
      ({ userId, role }) => userId === selectedId && role === "captain",
    );
    onRoleSuggested?.(isCaptain ? "captain" : "crew");
  }

  const options = [...people]
    .sort((first, second) => compareSuitability(first, second, roleOnBoard))
    .map(buildOption);
  const isExtraListed = options.some(({ value }) => value === extraOption?.value);
  return (
    <SelectField
      options={extraOption && !isExtraListed ? [extraOption, ...options] : options}
      onChange={selectPerson}
      isFlagged={Boolean(conflict)}
      hint={conflict ? formatConflict(conflict) : hint}
      error={availability.error ? getErrorMessage(availability.error) : error}
      {...field}
    />
  );
}
