import { defineNamespace } from "../defineNamespace";

export const privacy = defineNamespace({
  en: {
    devices: {
      title: "Signed-in devices",
      subtitle: "Sign out a device that you lost or no longer use.",
      unnamed: "Unknown device",
      current: "This device",
      signedInOn: "Signed in {{date}}",
      lastUsed: "Last used: {{day}}",
      signOut: "Sign out {{name}}",
      signOutTitle: "Sign out {{name}}?",
      signOutMessage: "That device will need a new code to sign in.",
      signedOut: "Device signed out",
    },
    title: "Access and privacy",
    signOut: {
      action: "Sign out everywhere",
      hint: "For a lost or stolen phone",
      title: "Sign {{name}} out everywhere?",
      message: "Every device loses access at once. They can sign in again with a new code.",
      done: "Signed out on every device",
    },
    export: {
      action: "Export personal data",
      hint: "All records and files, as a ZIP file",
      pending: "Preparing the file…",
    },
    anonymize: {
      action: "Anonymise",
      hint: "Erase the name and personal details for good",
      needsDeactivation: "Possible after deactivation",
      title: "Anonymise {{name}}?",
      message:
        "Their name, contact details, tickets, certificates and absences are erased. Assignments, readings and claims with their receipts stay, without the name. This cannot be undone.",
      done: "Person anonymised",
      doneOn: "Anonymised on {{date}}.",
    },
    errors: { user_active: "Deactivate this person first." },
  },
  nl: {
    devices: {
      title: "Ingelogde apparaten",
      subtitle: "Log een apparaat uit dat je kwijt bent of niet meer gebruikt.",
      unnamed: "Onbekend apparaat",
      current: "Dit apparaat",
      signedInOn: "Ingelogd op {{date}}",
      lastUsed: "Laatst gebruikt: {{day}}",
      signOut: "{{name}} uitloggen",
      signOutTitle: "{{name}} uitloggen?",
      signOutMessage: "Op dat apparaat is een nieuwe code nodig om in te loggen.",
      signedOut: "Apparaat uitgelogd",
    },
    title: "Toegang en privacy",
    signOut: {
      action: "Overal uitloggen",
      hint: "Bij een verloren of gestolen telefoon",
      title: "{{name}} overal uitloggen?",
      message: "Elk apparaat verliest direct de toegang. Opnieuw inloggen kan met een nieuwe code.",
      done: "Op elk apparaat uitgelogd",
    },
    export: {
      action: "Persoonsgegevens exporteren",
      hint: "Alle gegevens en bestanden, als zip-bestand",
      pending: "Het bestand wordt gemaakt…",
    },
    anonymize: {
      action: "Anonimiseren",
      hint: "Naam en persoonsgegevens definitief wissen",
      needsDeactivation: "Mogelijk na deactiveren",
      title: "{{name}} anonimiseren?",
      message:
        "Naam, contactgegevens, tickets, certificaten en afwezigheid worden gewist. Vaarperiodes, bunkerstanden en declaraties met hun bonnen blijven bewaard, zonder de naam. Dit kun je niet ongedaan maken.",
      done: "Persoon geanonimiseerd",
      doneOn: "Geanonimiseerd op {{date}}.",
    },
    errors: { user_active: "Deactiveer deze persoon eerst." },
  },
  de: {
    devices: {
      title: "Angemeldete Geräte",
      subtitle: "Melden Sie ein Gerät ab, das Sie verloren haben oder nicht mehr nutzen.",
      unnamed: "Unbekanntes Gerät",
      current: "Dieses Gerät",
      signedInOn: "Angemeldet am {{date}}",
      lastUsed: "Zuletzt genutzt: {{day}}",
      signOut: "{{name}} abmelden",
      signOutTitle: "{{name}} abmelden?",
      signOutMessage: "Auf diesem Gerät ist zur Anmeldung dann ein neuer Code nötig.",
      signedOut: "Gerät abgemeldet",
    },
    title: "Zugang und Datenschutz",
    signOut: {
      action: "Überall abmelden",
      hint: "Bei verlorenem oder gestohlenem Telefon",
      title: "{{name}} überall abmelden?",
      message:
        "Alle Geräte verlieren sofort den Zugang. Mit einem neuen Code ist die Anmeldung wieder möglich.",
      done: "Auf allen Geräten abgemeldet",
    },
    export: {
      action: "Persönliche Daten exportieren",
      hint: "Alle Daten und Dateien als ZIP-Datei",
      pending: "Die Datei wird erstellt…",
    },
    anonymize: {
      action: "Anonymisieren",
      hint: "Namen und persönliche Daten endgültig löschen",
      needsDeactivation: "Nach der Deaktivierung möglich",
      title: "{{name}} anonymisieren?",
      message:
        "Name, Kontaktdaten, Tickets, Nachweise und Abwesenheiten werden gelöscht. Einsätze, Bunkerstände und Auslagen samt Belegen bleiben ohne den Namen erhalten. Das lässt sich nicht rückgängig machen.",
      done: "Person anonymisiert",
      doneOn: "Anonymisiert am {{date}}.",
    },
    errors: { user_active: "Deaktivieren Sie diese Person zuerst." },
  },
});
