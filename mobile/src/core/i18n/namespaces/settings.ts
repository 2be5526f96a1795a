import { defineNamespace } from "../defineNamespace";

export const settings = defineNamespace({ en: {}, nl: {}, de: {} });
