import { defineNamespace } from "../defineNamespace";

export const crewHome = defineNamespace({ en: {}, nl: {}, de: {} });
