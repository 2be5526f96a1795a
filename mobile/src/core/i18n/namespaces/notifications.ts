import { defineNamespace } from "../defineNamespace";

export const notifications = defineNamespace({ en: {}, nl: {}, de: {} });
