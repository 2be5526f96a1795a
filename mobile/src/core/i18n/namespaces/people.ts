import { defineNamespace } from "../defineNamespace";

export const people = defineNamespace({
  en: {
    call: "Call {{name}}",
    callUnavailable: "This device cannot call. The number is {{phone}}.",
  },
  nl: {
    call: "{{name}} bellen",
    callUnavailable: "Dit apparaat kan niet bellen. Het nummer is {{phone}}.",
  },
  de: {
    call: "{{name}} anrufen",
    callUnavailable: "Dieses Gerät kann nicht anrufen. Die Nummer lautet {{phone}}.",
  },
});
