import { defineNamespace } from "../defineNamespace";

export const fleet = defineNamespace({ en: {}, nl: {}, de: {} });
