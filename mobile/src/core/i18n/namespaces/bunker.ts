import { defineNamespace } from "../defineNamespace";

export const bunker = defineNamespace({ en: {}, nl: {}, de: {} });
