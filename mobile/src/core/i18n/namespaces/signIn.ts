import { defineNamespace } from "../defineNamespace";

export const signIn = defineNamespace({ en: {}, nl: {}, de: {} });
