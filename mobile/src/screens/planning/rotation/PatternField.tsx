import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../../ui/ChoiceField";
import { Stepper } from "../../../ui/Stepper";
import type { FieldBinding } from "../../../components/form";
import { MAX_WEEK_COUNT, type RotationValues } from "./rotationSchema";

type Weeks = RotationValues["weeks"];

const CUSTOM = "custom";
const COMMON_PATTERNS: Weeks[] = [
  { weeksOn: 2, weeksOff: 2 },
  { weeksOn: 3, weeksOff: 3 },
  { weeksOn: 4, weeksOff: 2 },
  { weeksOn: 4, weeksOff: 4 },
];

function formatPattern({ weeksOn, weeksOff }: Weeks): string {
  return `${weeksOn}/${weeksOff}`;
}

export function PatternField({ value, onChange }: FieldBinding<Weeks>): ReactElement {
  const { t } = useTranslation("rotations");
  const [isCustom, setIsCustom] = useState(false);
  const options = COMMON_PATTERNS.map(formatPattern).map((label) => ({ value: label, label }));

  function selectPattern(choice: string): void {
    setIsCustom(choice === CUSTOM);
    onChange(COMMON_PATTERNS.find((pattern) => formatPattern(pattern) === choice) ?? value);
  }

  return (
    <>
      <ChoiceField
        label={t("pattern")}
        options={[...options, { value: CUSTOM, label: t("custom") }]}
        value={isCustom ? CUSTOM : formatPattern(value)}
        onChange={selectPattern}
      />
      {isCustom &&
        (["weeksOn", "weeksOff"] as const).map((name) => (
          <Stepper
            key={name}
            label={t(name)}
            min={1}
            max={MAX_WEEK_COUNT}
            value={value[name]}
            onChange={(weekCount) => onChange({ ...value, [name]: weekCount })}
          />
        ))}
    </>
  );
}
