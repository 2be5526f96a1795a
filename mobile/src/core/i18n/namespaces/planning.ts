import { defineNamespace } from "../defineNamespace";

export const planning = defineNamespace({ en: {}, nl: {}, de: {} });
