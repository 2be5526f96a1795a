import { defineNamespace } from "../defineNamespace";

export const outbox = defineNamespace({ en: {}, nl: {}, de: {} });
