import { defineNamespace } from "../defineNamespace";

export const navigation = defineNamespace({ en: {}, nl: {}, de: {} });
