import { type ReactNode, createContext, useContext } from "react";
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import type { ZodForm } from "./useZodForm";

/** The action of the Enter key in a single-line field. */
export const EnterActionContext = createContext<(() => void) | undefined>(undefined);

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  onSubmitEditing?: () => void;
}

interface FormFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  form: ZodForm<Input, Output>;
  name: Name;
  children: (field: FieldBinding<FieldPathValue<Input, Name>>) => ReactNode;
}

/** Binds one form value to any ui field: `{(field) => <TextField label="..." {...field} />}` */
export function FormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  children,
}: FormFieldProps<Input, Output, Name>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const onSubmitEditing = useContext(EnterActionContext);
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    onSubmitEditing,
  });
}
