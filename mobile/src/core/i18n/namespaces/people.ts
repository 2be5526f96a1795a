import { defineNamespace } from "../defineNamespace";

export const people = defineNamespace({ en: {}, nl: {}, de: {} });
