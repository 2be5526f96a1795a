import { defineNamespace } from "../defineNamespace";

export const board = defineNamespace({ en: {}, nl: {}, de: {} });
