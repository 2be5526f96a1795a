import { createContext } from "react";

/** Tells the enclosing form that a field's value is still being produced, which blocks submitting. */
export const PendingInputContext = createContext<(isPending: boolean) => void>(() => undefined);
