import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import { SegmentedControl, type SegmentedControlProps } from "./SegmentedControl";

export type ChoiceFieldProps<Value> = FieldProps & Omit<SegmentedControlProps<Value>, "role">;

/** A field with two to four options, all in view. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <SegmentedControl
        role="radiogroup"
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
