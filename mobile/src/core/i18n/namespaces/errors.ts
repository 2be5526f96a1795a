import { defineNamespace } from "../defineNamespace";

export const errors = defineNamespace({
  en: {
    offline: "You are offline",
    noConnection: "No connection",
    unexpected: "Something went wrong. Try again.",
    serverUnavailable: "The server has a problem. Try again in a moment.",
    errors: {
      required: "Fill in this field.",
      invalid: "Check this value.",
      does_not_exist: "This choice no longer exists. Choose another.",
      not_found: "This no longer exists, or you have no access to it.",
      permission_denied: "Your role does not allow this.",
      throttled: "Too many attempts. Wait a few minutes and try again.",
    },
  },
  nl: {
    offline: "Je bent offline",
    noConnection: "Geen verbinding",
    unexpected: "Er ging iets mis. Probeer het opnieuw.",
    serverUnavailable: "De server heeft een storing. Probeer het zo opnieuw.",
    errors: {
      required: "Vul dit veld in.",
      invalid: "Controleer deze waarde.",
      does_not_exist: "Deze keuze bestaat niet meer. Kies een andere.",
      not_found: "Dit bestaat niet meer, of je hebt er geen toegang toe.",
      permission_denied: "Met jouw rol kan dit niet.",
      throttled: "Te veel pogingen. Wacht een paar minuten en probeer het opnieuw.",
    },
  },
  de: {
    offline: "Sie sind offline",
    noConnection: "Keine Verbindung",
    unexpected: "Etwas ist schiefgelaufen. Versuchen Sie es erneut.",
    serverUnavailable: "Der Server ist gestört. Versuchen Sie es gleich erneut.",
    errors: {
      required: "Füllen Sie dieses Feld aus.",
      invalid: "Prüfen Sie diesen Wert.",
      does_not_exist: "Diese Auswahl gibt es nicht mehr. Wählen Sie eine andere.",
      not_found: "Dieser Eintrag existiert nicht mehr, oder Sie haben keinen Zugriff darauf.",
      permission_denied: "Ihre Rolle erlaubt das nicht.",
      throttled: "Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.",
    },
  },
});
