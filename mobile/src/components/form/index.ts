export { DeleteButton, type Deletion } from "./DeleteButton";
export { FormError } from "./FormError";
export { type FieldBinding, FormField } from "./FormField";
export { FormLoader } from "./FormLoader";
export { FormScreen } from "./FormScreen";
export { dateSchema, timeSchema } from "./schemas";
export { useDiscardPrompt } from "./useDiscardPrompt";
export { useFormSubmit } from "./useFormSubmit";
export { type ZodForm, useZodForm } from "./useZodForm";
