export { DeleteButton } from "./DeleteButton";
export { FormError } from "./FormError";
export { FormField } from "./FormField";
export { FormLoader } from "./FormLoader";
export { FormScreen } from "./FormScreen";
export { useDiscardPrompt } from "./useDiscardPrompt";
export { useFormSubmit } from "./useFormSubmit";
export { type ZodForm, useZodForm } from "./useZodForm";
