import { defineNamespace } from "../defineNamespace";

export const people = defineNamespace({
  en: {
    call: "Call {{name}}",
    callUnavailable: "This device cannot call. The number is {{phone}}.",
    ranks: {
      helmsman: "Helmsman",
      boatman: "Boatman",
      deckhand: "Deckhand",
      apprentice: "Apprentice",
      engineer: "Engineer",
    },
    absenceKinds: { leave: "Leave", sick: "Sick", training: "Training" },
    certificateKinds: {
      qualification: "Qualification certificate",
      medical: "Medical certificate",
      adn: "ADN certificate",
      radar: "Radar certificate",
      other: "Other certificate",
    },
  },
  nl: {
    call: "{{name}} bellen",
    callUnavailable: "Dit apparaat kan niet bellen. Het nummer is {{phone}}.",
    ranks: {
      helmsman: "Stuurman",
      boatman: "Matroos",
      deckhand: "Deksman",
      apprentice: "Lichtmatroos",
      engineer: "Machinist",
    },
    absenceKinds: { leave: "Verlof", sick: "Ziek", training: "Opleiding" },
    certificateKinds: {
      qualification: "Kwalificatiecertificaat",
      medical: "Medische keuring",
      adn: "ADN-certificaat",
      radar: "Radarpatent",
      other: "Overig certificaat",
    },
  },
  de: {
    call: "{{name}} anrufen",
    callUnavailable: "Dieses Gerät kann nicht anrufen. Die Nummer lautet {{phone}}.",
    ranks: {
      helmsman: "Steuermann",
      boatman: "Matrose",
      deckhand: "Decksmann",
      apprentice: "Leichtmatrose",
      engineer: "Maschinist",
    },
    absenceKinds: { leave: "Urlaub", sick: "Krank", training: "Schulung" },
    certificateKinds: {
      qualification: "Befähigungszeugnis",
      medical: "Tauglichkeitsnachweis",
      adn: "ADN-Bescheinigung",
      radar: "Radarpatent",
      other: "Sonstiges Zeugnis",
    },
  },
});
