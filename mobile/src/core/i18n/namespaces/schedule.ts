import { defineNamespace } from "../defineNamespace";

export const schedule = defineNamespace({ en: {}, nl: {}, de: {} });
