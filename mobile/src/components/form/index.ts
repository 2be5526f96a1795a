export { FormError } from "./FormError";
export { FormField } from "./FormField";
export { FormScreen } from "./FormScreen";
export { useDiscardPrompt } from "./useDiscardPrompt";
export { useFormSubmit } from "./useFormSubmit";
export { type ZodForm, useZodForm } from "./useZodForm";
