import { defineNamespace } from "../defineNamespace";

export const expenses = defineNamespace({ en: {}, nl: {}, de: {} });
