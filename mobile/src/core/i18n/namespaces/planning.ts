import { defineNamespace } from "../defineNamespace";

export const planning = defineNamespace({
  en: {
    vesselTabs: { label: "Vessel", crew: "Crew plan", bunker: "Bunker", tasks: "Tasks" },
    registration: "ENI {{number}}",
    minimumCrew: "min. crew {{count}}",
    editVessel: "Edit vessel",
    addAssignment: "Add assignment",
    fields: {
      vessel: "Vessel",
      person: "Person",
      role: "Role on board",
      dates: "Dates",
      startTime: "Boards at",
      endTime: "Leaves at",
      note: "Note",
    },
    form: {
      editTitle: "Edit assignment",
      noteHint: "The person sees this note.",
      free: "{{role}} · free",
      onVessel: "On {{vesselName}}, {{dates}}",
      invalidTime: "Enter a time such as 08:30.",
      details: "Tickets and details",
    },
    scope: {
      label: "Applies to",
      this: "This one",
      following: "This and following",
      followingHint:
        "Includes this person’s later assignments in the rotation, not those of a partner.",
    },
    deletion: {
      action: "Delete assignment",
      this: {
        title: "Delete this assignment?",
        message: "{{userName}} is taken off {{vesselName}} for {{dates}} and gets a notification.",
        done: "Assignment deleted",
      },
      following: {
        title: "Delete these assignments?",
        message:
          "{{userName}} is taken off {{vesselName}} for {{dates}} and the rest of the rotation, and gets a notification.",
        done: "Assignments deleted",
      },
    },
    detail: {
      title: "Crew change",
      confirmed: "Confirmed",
      unconfirmed: "Not confirmed",
      withoutApp: "No app access",
      duration: "Duration",
      dayCount_one: "{{count}} day",
      dayCount_other: "{{count}} days",
      openPerson: "Profile",
      reportSick: "Report sick",
      dismiss: "Dismiss",
    },
    errors: {
      end_before_start: "The end must be after the start.",
      period_too_long: "This period is too long. Choose an earlier end.",
      user_inactive: "This person is deactivated. Choose someone else.",
      vessel_archived: "This vessel was deleted. Choose another.",
      rotation_too_long: "A rotation runs up to 18 months ahead.",
      partner_is_user: "Choose two different people.",
      invalid_crew_change: "Choose at least one person who boards or leaves this vessel.",
      assignment_overlap:
        "This overlaps: {{userName}} is already on {{vesselName}} from {{start, dateTime}} to {{end, dateTime}}.",
      absence_overlap:
        "This overlaps: {{userName}} is absent from {{start, date}} to {{end, lastDate}}.",
    },
  },
  nl: {
    vesselTabs: { label: "Schip", crew: "Bemanning", bunker: "Bunker", tasks: "Taken" },
    registration: "ENI {{number}}",
    minimumCrew: "min. {{count}} man",
    editVessel: "Schip bewerken",
    addAssignment: "Vaarperiode toevoegen",
    fields: {
      vessel: "Schip",
      person: "Persoon",
      role: "Rol aan boord",
      dates: "Periode",
      startTime: "Aan boord om",
      endTime: "Van boord om",
      note: "Notitie",
    },
    form: {
      editTitle: "Vaarperiode wijzigen",
      noteHint: "Het bemanningslid ziet deze notitie.",
      free: "{{role}} · vrij",
      onVessel: "Op de {{vesselName}}, {{dates}}",
      invalidTime: "Vul een tijd in, zoals 08:30.",
      details: "Tickets en details",
    },
    scope: {
      label: "Geldt voor",
      this: "Alleen deze",
      following: "Deze en volgende",
      followingHint:
        "Ook de latere vaarperiodes van deze persoon in het vaarsysteem, niet die van de aflosser.",
    },
    deletion: {
      action: "Vaarperiode verwijderen",
      this: {
        title: "Deze vaarperiode verwijderen?",
        message:
          "{{userName}} vaart dan niet op de {{vesselName}} ({{dates}}) en krijgt een melding.",
        done: "Vaarperiode verwijderd",
      },
      following: {
        title: "Deze vaarperiodes verwijderen?",
        message:
          "{{userName}} vaart dan niet op de {{vesselName}} ({{dates}} en de rest van het vaarsysteem) en krijgt een melding.",
        done: "Vaarperiodes verwijderd",
      },
    },
    detail: {
      title: "Aflossing",
      confirmed: "Bevestigd",
      unconfirmed: "Niet bevestigd",
      withoutApp: "Geen app-toegang",
      duration: "Duur",
      dayCount_one: "{{count}} dag",
      dayCount_other: "{{count}} dagen",
      openPerson: "Profiel",
      reportSick: "Ziekmelden",
      dismiss: "Verbergen",
    },
    errors: {
      end_before_start: "Het einde moet na het begin liggen.",
      period_too_long: "Deze periode is te lang. Kies een eerder einde.",
      user_inactive: "Deze persoon is gedeactiveerd. Kies iemand anders.",
      vessel_archived: "Dit schip is verwijderd. Kies een ander.",
      rotation_too_long: "Een vaarsysteem loopt maximaal 18 maanden vooruit.",
      partner_is_user: "Kies twee verschillende personen.",
      invalid_crew_change: "Kies minstens één persoon die op dit schip aan of van boord gaat.",
      assignment_overlap:
        "Dit overlapt: {{userName}} vaart al op de {{vesselName}} van {{start, dateTime}} tot {{end, dateTime}}.",
      absence_overlap:
        "Dit overlapt: {{userName}} is afwezig van {{start, date}} tot en met {{end, lastDate}}.",
    },
  },
  de: {
    vesselTabs: { label: "Schiff", crew: "Besatzung", bunker: "Bunker", tasks: "Aufgaben" },
    registration: "ENI {{number}}",
    minimumCrew: "mind. {{count}} Pers.",
    editVessel: "Schiff bearbeiten",
    addAssignment: "Einsatz hinzufügen",
    fields: {
      vessel: "Schiff",
      person: "Person",
      role: "Rolle an Bord",
      dates: "Zeitraum",
      startTime: "An Bord um",
      endTime: "Von Bord um",
      note: "Notiz",
    },
    form: {
      editTitle: "Einsatz bearbeiten",
      noteHint: "Die Person sieht diese Notiz.",
      free: "{{role}} · frei",
      onVessel: "Auf der {{vesselName}}, {{dates}}",
      invalidTime: "Geben Sie eine Uhrzeit wie 08:30 ein.",
      details: "Tickets und Details",
    },
    scope: {
      label: "Gilt für",
      this: "Nur diesen",
      following: "Diesen und folgende",
      followingHint:
        "Auch die späteren Einsätze dieser Person im Fahrsystem, nicht die der Ablösung.",
    },
    deletion: {
      action: "Einsatz löschen",
      this: {
        title: "Diesen Einsatz löschen?",
        message:
          "{{userName}} fährt dann nicht auf der {{vesselName}} ({{dates}}) und wird benachrichtigt.",
        done: "Einsatz gelöscht",
      },
      following: {
        title: "Diese Einsätze löschen?",
        message:
          "{{userName}} fährt dann nicht auf der {{vesselName}} ({{dates}} und alle späteren Einsätze des Fahrsystems) und wird benachrichtigt.",
        done: "Einsätze gelöscht",
      },
    },
    detail: {
      title: "Ablösung",
      confirmed: "Bestätigt",
      unconfirmed: "Nicht bestätigt",
      withoutApp: "Kein App-Zugang",
      duration: "Dauer",
      dayCount_one: "{{count}} Tag",
      dayCount_other: "{{count}} Tage",
      openPerson: "Profil",
      reportSick: "Krankmelden",
      dismiss: "Ausblenden",
    },
    errors: {
      end_before_start: "Das Ende muss nach dem Beginn liegen.",
      period_too_long: "Dieser Zeitraum ist zu lang. Wählen Sie ein früheres Ende.",
      user_inactive: "Diese Person ist deaktiviert. Wählen Sie eine andere.",
      vessel_archived: "Dieses Schiff wurde gelöscht. Wählen Sie ein anderes.",
      rotation_too_long: "Ein Fahrsystem reicht höchstens 18 Monate voraus.",
      partner_is_user: "Wählen Sie zwei verschiedene Personen.",
      invalid_crew_change:
        "Wählen Sie mindestens eine Person, die auf diesem Schiff an oder von Bord geht.",
      assignment_overlap:
        "Überschneidung: {{userName}} ist vom {{start, dateTime}} bis {{end, dateTime}} bereits auf der {{vesselName}}.",
      absence_overlap:
        "Überschneidung: {{userName}} ist vom {{start, date}} bis {{end, lastDate}} abwesend.",
    },
  },
});
