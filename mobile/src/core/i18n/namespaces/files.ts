import { defineNamespace } from "../defineNamespace";

export const files = defineNamespace({ en: {}, nl: {}, de: {} });
