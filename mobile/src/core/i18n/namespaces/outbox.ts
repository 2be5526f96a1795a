import { defineNamespace } from "../defineNamespace";

export const outbox = defineNamespace({
  en: {
    title: "Outbox",
    subtitle: "Saved on this device, not yet sent",
    view: "View",
    queuedCount_one: "1 item waiting to be sent",
    queuedCount_other: "{{count}} items waiting to be sent",
    failedCount_one: "1 item could not be sent",
    failedCount_other: "{{count}} items could not be sent",
    sendsLater: "We send everything as soon as you have a connection.",
    emptyTitle: "Everything is sent",
    emptyMessage:
      "Bunker levels, claims and work items that you enter without a connection wait here.",
    status: {
      queued: "Queued",
      failed: "Not sent",
    },
    enteredAt: "Entered {{time}}",
    unknownItem: "Item",
    discardTitle: "Discard this item?",
    discardMessage: "It is removed from this device and will not be sent.",
  },
  nl: {
    title: "Postvak UIT",
    subtitle: "Op dit apparaat bewaard, nog niet verstuurd",
    view: "Bekijk",
    queuedCount_one: "1 item nog te versturen",
    queuedCount_other: "{{count}} items nog te versturen",
    failedCount_one: "1 item is niet verstuurd",
    failedCount_other: "{{count}} items zijn niet verstuurd",
    sendsLater: "We versturen alles zodra je verbinding hebt.",
    emptyTitle: "Alles is verstuurd",
    emptyMessage:
      "Bunkerstanden, declaraties en werkpunten die je zonder verbinding invoert, wachten hier.",
    status: {
      queued: "In wachtrij",
      failed: "Niet verstuurd",
    },
    enteredAt: "Ingevoerd {{time}}",
    unknownItem: "Item",
    discardTitle: "Dit item weggooien?",
    discardMessage: "Het wordt van dit apparaat verwijderd en niet verstuurd.",
  },
  de: {
    title: "Postausgang",
    subtitle: "Auf diesem Gerät gespeichert, noch nicht gesendet",
    view: "Ansehen",
    queuedCount_one: "1 Eintrag noch zu senden",
    queuedCount_other: "{{count}} Einträge noch zu senden",
    failedCount_one: "1 Eintrag wurde nicht gesendet",
    failedCount_other: "{{count}} Einträge wurden nicht gesendet",
    sendsLater: "Wir senden alles, sobald Sie eine Verbindung haben.",
    emptyTitle: "Alles ist gesendet",
    emptyMessage:
      "Bunkerstände, Auslagen und Mängel, die Sie ohne Verbindung erfassen, warten hier.",
    status: {
      queued: "Wartet",
      failed: "Nicht gesendet",
    },
    enteredAt: "Erfasst {{time}}",
    unknownItem: "Eintrag",
    discardTitle: "Eintrag verwerfen?",
    discardMessage: "Er wird von diesem Gerät entfernt und nicht gesendet.",
  },
});
