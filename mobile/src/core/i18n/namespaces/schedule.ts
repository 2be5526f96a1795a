import { defineNamespace } from "../defineNamespace";

export const schedule = defineNamespace({
  en: {
    title: "Schedule",
    views: { label: "Period", upcoming: "Upcoming", past: "Past" },
    columns: { vessel: "Vessel", dates: "Dates", dayCount: "Days", role: "Role" },
    later: "Later",
    assignment: "Assignment",
    showAll: "Show all {{count}}",
    shipmates: "Shipmates",
    noShipmates: "Nobody else is planned yet.",
    confirmation: {
      pending: "To confirm",
      title_one: "New in your schedule",
      title_other: "{{count}} changes to your schedule",
      action: "Confirm",
      done: "The office sees that you confirmed",
    },
    empty: {
      title: "Nothing planned yet",
      message: "You get a notification as soon as the office plans you.",
    },
    emptyPast: { title: "No past assignments", message: "Finished assignments appear here." },
  },
  nl: {
    title: "Rooster",
    views: { label: "Periode", upcoming: "Gepland", past: "Afgelopen" },
    columns: { vessel: "Schip", dates: "Periode", dayCount: "Dagen", role: "Rol" },
    later: "Daarna",
    assignment: "Vaarperiode",
    showAll: "Alle {{count}} tonen",
    shipmates: "Collega’s aan boord",
    noShipmates: "Er is nog niemand anders ingepland.",
    confirmation: {
      pending: "Te bevestigen",
      title_one: "Nieuw in je rooster",
      title_other: "{{count}} wijzigingen in je rooster",
      action: "Bevestigen",
      done: "Kantoor ziet dat je hebt bevestigd",
    },
    empty: {
      title: "Nog niets gepland",
      message: "Je krijgt een melding zodra kantoor je inplant.",
    },
    emptyPast: {
      title: "Geen afgelopen vaarperiodes",
      message: "Afgelopen vaarperiodes komen hier te staan.",
    },
  },
  de: {
    title: "Dienstplan",
    views: { label: "Zeitraum", upcoming: "Geplant", past: "Vergangen" },
    columns: { vessel: "Schiff", dates: "Zeitraum", dayCount: "Tage", role: "Rolle" },
    later: "Danach",
    assignment: "Einsatz",
    showAll: "Alle {{count}} anzeigen",
    shipmates: "Mit an Bord",
    noShipmates: "Es ist noch niemand sonst eingeplant.",
    confirmation: {
      pending: "Zu bestätigen",
      title_one: "Neu im Dienstplan",
      title_other: "{{count}} Änderungen im Dienstplan",
      action: "Bestätigen",
      done: "Das Büro sieht Ihre Bestätigung",
    },
    empty: {
      title: "Noch nichts geplant",
      message: "Sie erhalten eine Mitteilung, sobald das Büro Sie einplant.",
    },
    emptyPast: {
      title: "Keine vergangenen Einsätze",
      message: "Beendete Einsätze erscheinen hier.",
    },
  },
});
