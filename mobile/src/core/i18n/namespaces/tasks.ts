import { defineNamespace } from "../defineNamespace";

export const tasks = defineNamespace({ en: {}, nl: {}, de: {} });
