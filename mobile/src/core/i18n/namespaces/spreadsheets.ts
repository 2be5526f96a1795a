import { defineNamespace } from "../defineNamespace";

export const spreadsheets = defineNamespace({
  en: {
    title: "Import and export",
    subtitle: "Excel and CSV files",
    setup: {
      title: "Already have it in Excel?",
      hint: "Import your vessels, people and plan in a few minutes.",
    },
    kinds: {
      vessels: {
        name: "Vessels",
        title: "Import vessels",
        hint: "Name, ENI number and minimum crew",
        columns:
          "One row for each vessel, with its name and minimum crew. The ENI number and the other columns are optional.",
      },
      people: {
        name: "People",
        title: "Import people",
        hint: "Name, role and contact details",
        columns:
          "One row for each person. Only the name is required. Someone without a role becomes crew.",
      },
      assignments: {
        name: "Assignments",
        title: "Import assignments",
        hint: "Who sails on which vessel, and when",
        columns:
          "One row for each assignment, with the vessel, person, start and end. Dates have the day first. A date without a time means 12:00.",
      },
      expenses: {
        name: "Expenses",
        title: "Export expenses",
        hint: "For the bookkeeper, with or without receipts",
      },
      plan: {
        name: "Crew plan",
        title: "Export the crew plan",
        hint: "Edit it in Excel and import it again",
      },
      daysOnBoard: {
        name: "Days on board",
        title: "Export days on board",
        hint: "By person and month, for the payroll",
      },
      bunker: {
        name: "Bunker readings",
        title: "Export bunker readings",
        hint: "Levels and consumption by vessel",
      },
    },
    import: {
      action: "Import",
      order: "Vessels and people first, then the plan",
    },
    start: {
      limits: "Up to 5 MB and 10,000 rows",
      headline: "Use your own list",
      dropHint: "or drop the file here",
      dropHeadline: "Drop the file to read it",
      reading: "Reading the file…",
      caption:
        "Excel or CSV, with Dutch, English or German headers. You see what each row does before anything is saved.",
      chooseFile: "Choose file",
      failed: "Could not read the file",
    },
    template: {
      title: "No list yet?",
      hint: "Fill in the template",
      language: "Language of the template",
      download: "Download template",
    },
    actions: {
      create: "New",
      update: "Changed",
      unchanged: "Unchanged",
      error: "Error",
    },
    states: {
      unmapped: {
        headline: "Match the columns",
        caption: "Not every header was recognised. Tell us what the columns hold.",
      },
      empty: {
        headline: "No rows found",
        caption: "Fill in rows under the headers and choose the file again.",
      },
      invalid: {
        headline_one: "{{count, number}} row has an error",
        headline_other: "{{count, number}} rows have errors",
        caption:
          "Correct the file and choose it again. Nothing is imported until every row is right.",
      },
      ready: {
        headline: "Ready to import",
        caption: "Check the rows below. An empty cell never erases anything.",
      },
      unchanged: {
        headline: "Nothing to change",
        caption: "Everything in this file is already in Walboord.",
      },
    },
    review: {
      nothingSaved: "Nothing is saved yet",
      otherFile: "Choose another file",
      commit_one: "Import {{count, number}} row",
      commit_other: "Import {{count, number}} rows",
      invite_one: "Invite {{count, number}} person by e-mail",
      invite_other: "Invite {{count, number}} people by e-mail",
      inviteHint: "You can also invite each person later.",
      notified_one: "{{count, number}} person gets one notification.",
      notified_other: "{{count, number}} people get one notification each.",
      rows: "Rows",
      allRows: "All rows",
      row: "Row {{number}}",
      column: "Column {{columnLetter}} ({{header}})",
      emptyValue: "empty",
    },
    table: {
      row: "Row",
      name: "Name",
      details: "Details",
      outcome: "Result",
    },
    codePage: {
      title: "Which spelling is right?",
      cause:
        "This CSV file does not say how its accents are written, so row {{rowNumber}} can be read in two ways.",
      neither: "Neither? Save the file as .xlsx or as CSV UTF-8.",
      names: {
        cp1252: "Western European, such as Dutch and German",
        cp1250: "Central European, such as Polish, Czech and Romanian",
      },
    },
    mapping: {
      title: "Columns",
      edit: "Match columns",
      hint: "Choose what each column holds",
      sheet: "Sheet",
      sheetName: "Sheet: {{sheetName}}",
      ignored: "Not imported: {{headers}}",
      missing: "No column for {{labels}}",
      choose: "Choose",
      ignore: "Do not import",
      sample: "For example: {{sample}}",
      apply: "Apply",
    },
    result: {
      headline_one: "{{count, number}} row imported",
      headline_other: "{{count, number}} rows imported",
      saved: "Saved",
      nextStep: "Next step",
      showPeople: "Show people",
      showFleet: "Show the fleet",
    },
    export: {
      action: "Export",
      hint: "For any period that you choose",
      period: "Period",
      customPeriod: "Own dates",
      dates: "First and last day",
      presets: {
        thisMonth: "This month",
        lastMonth: "Last month",
        thisQuarter: "This quarter",
        lastQuarter: "Last quarter",
        thisYear: "This year",
        lastYear: "Last year",
      },
      allStatuses: "All statuses",
      dateBasis: "The period applies to",
      spentDate: "Receipt date",
      paidDate: "Payment date",
      format: "File type",
      receipts: "Include receipts",
      receiptsHint: "One ZIP file. Each row names its receipt.",
    },
    errors: {
      spreadsheet_too_large:
        "The file is larger than 5 MB. Split it, or remove pictures and other sheets.",
      workbook_too_large: "The workbook holds too much. Copy only the list into a new file.",
      too_many_rows: "The file has more than 10,000 rows. Split it into smaller files.",
      spreadsheet_empty: "There are no rows here.",
      spreadsheet_unreadable: "This is not a readable Excel or CSV file. Save it again as .xlsx.",
      spreadsheet_legacy:
        "This is an old .xls file, or it has a password. Save it as .xlsx without a password.",
      delimiter_ambiguous:
        "It is unclear whether commas, semicolons or tabs separate the columns. Save the file as .xlsx.",
      quote_unbalanced: "Row {{rowNumber}} has a quotation mark that is not closed properly.",
      import_has_errors:
        "Something changed since the preview, so nothing was imported. Check the rows again.",
      export_too_large: "The receipts are larger than 250 MB together. Choose a shorter period.",
      choice_unknown: "Use one of these: {{choices}}.",
      number_unreadable: "Enter a whole number.",
      date_unreadable: "This is not a date. Write day, month and year, such as 01-05-2027.",
      date_month_first:
        "The month seems to come first. Write every date in the file with the day first.",
      time_unreadable: "This is not a time. Write it as 12:00.",
      phone_is_number:
        "Excel stored this as a number and dropped the 0 or +. Format the column as text and type it again.",
      letters_lost:
        "A letter in this name was lost when the file was saved. Correct the name and save the file as .xlsx.",
      formula_error: "The formula in this cell has an error.",
      row_duplicate: "This is also in row {{otherRowNumber}}.",
      id_duplicate: "Row {{otherRowNumber}} has the same ID. Empty this cell for a new assignment.",
      own_role_change: "You cannot change your own role with an import.",
      person_unknown: "Nobody has this name. Check the spelling, or import the people first.",
      person_ambiguous: "Several people have this name. Add their e-mail address.",
      person_mismatch: "The e-mail address in this row belongs to someone else.",
      person_identifier_differs:
        "Someone with this name has another e-mail address. Change it under People, or list both people in the file.",
      vessel_unknown: "No vessel has this name. Check the spelling, or import the vessels first.",
      vessel_ambiguous: "Several vessels have this name. Add the ENI number.",
      vessel_mismatch: "The ENI number in this row belongs to another vessel.",
      vessel_identifier_differs:
        "A vessel with this name has another ENI number. Change it at the vessel, or list both vessels in the file.",
    },
  },
  nl: {
    title: "Importeren en exporteren",
    subtitle: "Excel- en CSV-bestanden",
    setup: {
      title: "Staat het al in Excel?",
      hint: "Importeer je schepen, personeel en planning in een paar minuten.",
    },
    kinds: {
      vessels: {
        name: "Schepen",
        title: "Schepen importeren",
        hint: "Naam, ENI-nummer en minimumbemanning",
        columns:
          "Eén rij per schip, met de naam en de minimumbemanning. Het ENI-nummer en de andere kolommen zijn optioneel.",
      },
      people: {
        name: "Personeel",
        title: "Personeel importeren",
        hint: "Naam, rol en contactgegevens",
        columns:
          "Eén rij per persoon. Alleen de naam is verplicht. Wie geen rol heeft, wordt bemanning.",
      },
      assignments: {
        name: "Planning",
        title: "Planning importeren",
        hint: "Wie wanneer op welk schip vaart",
        columns:
          "Eén rij per vaarperiode, met schip, persoon, begin en einde. In datums staat de dag vooraan. Een datum zonder tijd is 12:00.",
      },
      expenses: {
        name: "Declaraties",
        title: "Declaraties exporteren",
        hint: "Voor de boekhouding, ook met bonnen",
      },
      plan: {
        name: "Planning",
        title: "Planning exporteren",
        hint: "Bewerk in Excel en importeer opnieuw",
      },
      daysOnBoard: {
        name: "Dagen aan boord",
        title: "Dagen aan boord exporteren",
        hint: "Per persoon en maand, voor de salarissen",
      },
      bunker: {
        name: "Bunkerstanden",
        title: "Bunkerstanden exporteren",
        hint: "Standen en verbruik per schip",
      },
    },
    import: {
      action: "Importeren",
      order: "Eerst schepen en personeel, dan de planning",
    },
    start: {
      limits: "Tot 5 MB en 10.000 rijen",
      headline: "Gebruik je eigen lijst",
      dropHint: "of sleep het bestand hierheen",
      dropHeadline: "Laat los om het bestand te lezen",
      reading: "Bestand wordt gelezen…",
      caption:
        "Excel of CSV, met Nederlandse, Engelse of Duitse koppen. Je ziet wat elke rij doet voordat er iets wordt opgeslagen.",
      chooseFile: "Bestand kiezen",
      failed: "Het bestand kon niet worden gelezen",
    },
    template: {
      title: "Nog geen lijst?",
      hint: "Vul het sjabloon in",
      language: "Taal van het sjabloon",
      download: "Sjabloon downloaden",
    },
    actions: {
      create: "Nieuw",
      update: "Gewijzigd",
      unchanged: "Ongewijzigd",
      error: "Fout",
    },
    states: {
      unmapped: {
        headline: "Koppel de kolommen",
        caption: "Niet elke kop is herkend. Geef aan wat er in de kolommen staat.",
      },
      empty: {
        headline: "Geen rijen gevonden",
        caption: "Vul rijen in onder de koppen en kies het bestand opnieuw.",
      },
      invalid: {
        headline_one: "{{count, number}} rij met een fout",
        headline_other: "{{count, number}} rijen met fouten",
        caption:
          "Corrigeer het bestand en kies het opnieuw. Importeren kan pas als elke rij klopt.",
      },
      ready: {
        headline: "Klaar om te importeren",
        caption: "Controleer de rijen hieronder. Lege cellen wissen niets.",
      },
      unchanged: {
        headline: "Niets te wijzigen",
        caption: "Alles uit dit bestand staat al in Walboord.",
      },
    },
    review: {
      nothingSaved: "Er is nog niets opgeslagen",
      otherFile: "Ander bestand kiezen",
      commit_one: "{{count, number}} rij importeren",
      commit_other: "{{count, number}} rijen importeren",
      invite_one: "{{count, number}} persoon per e-mail uitnodigen",
      invite_other: "{{count, number}} personen per e-mail uitnodigen",
      inviteHint: "Je kunt iedereen ook later uitnodigen.",
      notified_one: "{{count, number}} persoon krijgt één melding.",
      notified_other: "{{count, number}} personen krijgen elk één melding.",
      rows: "Rijen",
      allRows: "Alle rijen",
      row: "Rij {{number}}",
      column: "Kolom {{columnLetter}} ({{header}})",
      emptyValue: "leeg",
    },
    table: {
      row: "Rij",
      name: "Naam",
      details: "Gegevens",
      outcome: "Resultaat",
    },
    codePage: {
      title: "Welke spelling klopt?",
      cause:
        "In dit CSV-bestand staat niet hoe accenten zijn opgeslagen. Rij {{rowNumber}} is daardoor op twee manieren te lezen.",
      neither: "Geen van beide? Sla het bestand op als .xlsx of als CSV UTF-8.",
      names: {
        cp1252: "West-Europees, zoals Nederlands en Duits",
        cp1250: "Midden-Europees, zoals Pools, Tsjechisch en Roemeens",
      },
    },
    mapping: {
      title: "Kolommen",
      edit: "Kolommen koppelen",
      hint: "Kies wat er in elke kolom staat",
      sheet: "Tabblad",
      sheetName: "Tabblad: {{sheetName}}",
      ignored: "Niet geïmporteerd: {{headers}}",
      missing: "Geen kolom voor {{labels}}",
      choose: "Kiezen",
      ignore: "Niet importeren",
      sample: "Bijvoorbeeld: {{sample}}",
      apply: "Toepassen",
    },
    result: {
      headline_one: "{{count, number}} rij geïmporteerd",
      headline_other: "{{count, number}} rijen geïmporteerd",
      saved: "Opgeslagen",
      nextStep: "Volgende stap",
      showPeople: "Personeel bekijken",
      showFleet: "Vloot bekijken",
    },
    export: {
      action: "Exporteren",
      hint: "Over een periode naar keuze",
      period: "Periode",
      customPeriod: "Eigen periode",
      dates: "Eerste en laatste dag",
      presets: {
        thisMonth: "Deze maand",
        lastMonth: "Vorige maand",
        thisQuarter: "Dit kwartaal",
        lastQuarter: "Vorig kwartaal",
        thisYear: "Dit jaar",
        lastYear: "Vorig jaar",
      },
      allStatuses: "Alle statussen",
      dateBasis: "De periode geldt voor",
      spentDate: "Bondatum",
      paidDate: "Betaaldatum",
      format: "Bestandstype",
      receipts: "Bonnen toevoegen",
      receiptsHint: "Eén zip-bestand. In elke rij staat welke bon erbij hoort.",
    },
    errors: {
      spreadsheet_too_large:
        "Het bestand is groter dan 5 MB. Splits het, of verwijder afbeeldingen en andere tabbladen.",
      workbook_too_large:
        "De werkmap bevat te veel gegevens. Kopieer alleen de lijst naar een nieuw bestand.",
      too_many_rows: "Het bestand heeft meer dan 10.000 rijen. Splits het in kleinere bestanden.",
      spreadsheet_empty: "Hier staan geen rijen in.",
      spreadsheet_unreadable:
        "Dit is geen leesbaar Excel- of CSV-bestand. Sla het opnieuw op als .xlsx.",
      spreadsheet_legacy:
        "Dit is een oud .xls-bestand, of het heeft een wachtwoord. Sla het op als .xlsx zonder wachtwoord.",
      delimiter_ambiguous:
        "Het is niet duidelijk of komma’s, puntkomma’s of tabs de kolommen scheiden. Sla het bestand op als .xlsx.",
      quote_unbalanced: "In rij {{rowNumber}} is een aanhalingsteken niet goed gesloten.",
      import_has_errors:
        "Er is iets veranderd sinds het voorbeeld, dus er is niets geïmporteerd. Controleer de rijen opnieuw.",
      export_too_large: "De bonnen zijn samen groter dan 250 MB. Kies een kortere periode.",
      choice_unknown: "Gebruik een van deze: {{choices}}.",
      number_unreadable: "Vul een geheel getal in.",
      date_unreadable: "Dit is geen datum. Schrijf dag, maand en jaar, zoals 01-05-2027.",
      date_month_first:
        "De maand lijkt vooraan te staan. Zet in elke datum in het bestand de dag vooraan.",
      time_unreadable: "Dit is geen tijd. Schrijf bijvoorbeeld 12:00.",
      phone_is_number:
        "Excel heeft dit als getal opgeslagen en de 0 of + weggelaten. Maak de kolom op als tekst en typ het opnieuw.",
      letters_lost:
        "Bij het opslaan is een letter uit deze naam verloren gegaan. Verbeter de naam en sla het bestand op als .xlsx.",
      formula_error: "De formule in deze cel geeft een fout.",
      row_duplicate: "Dit staat ook in rij {{otherRowNumber}}.",
      id_duplicate:
        "Rij {{otherRowNumber}} heeft dezelfde ID. Maak deze cel leeg voor een nieuwe vaarperiode.",
      own_role_change: "Je kunt je eigen rol niet wijzigen met een import.",
      person_unknown:
        "Niemand heeft deze naam. Controleer de spelling, of importeer eerst het personeel.",
      person_ambiguous: "Meerdere personen hebben deze naam. Zet het e-mailadres erbij.",
      person_mismatch: "Het e-mailadres in deze rij is van iemand anders.",
      person_identifier_differs:
        "Iemand met deze naam heeft een ander e-mailadres. Wijzig het bij Personeel, of zet beide personen in het bestand.",
      vessel_unknown:
        "Geen schip heeft deze naam. Controleer de spelling, of importeer eerst de schepen.",
      vessel_ambiguous: "Meerdere schepen hebben deze naam. Zet het ENI-nummer erbij.",
      vessel_mismatch: "Het ENI-nummer in deze rij is van een ander schip.",
      vessel_identifier_differs:
        "Een schip met deze naam heeft een ander ENI-nummer. Wijzig het bij het schip, of zet beide schepen in het bestand.",
    },
  },
  de: {
    title: "Import und Export",
    subtitle: "Excel- und CSV-Dateien",
    setup: {
      title: "Schon alles in Excel?",
      hint: "Importieren Sie Schiffe, Personen und Planung in wenigen Minuten.",
    },
    kinds: {
      vessels: {
        name: "Schiffe",
        title: "Schiffe importieren",
        hint: "Name, ENI-Nummer und Mindestbesatzung",
        columns:
          "Eine Zeile pro Schiff, mit Name und Mindestbesatzung. Die ENI-Nummer und die übrigen Spalten sind optional.",
      },
      people: {
        name: "Personen",
        title: "Personen importieren",
        hint: "Name, Rolle und Kontaktdaten",
        columns:
          "Eine Zeile pro Person. Nur der Name ist Pflicht. Wer keine Rolle hat, zählt zur Besatzung.",
      },
      assignments: {
        name: "Einsätze",
        title: "Einsätze importieren",
        hint: "Wer wann auf welchem Schiff fährt",
        columns:
          "Eine Zeile pro Einsatz, mit Schiff, Person, Beginn und Ende. Im Datum steht der Tag vorn. Ein Datum ohne Uhrzeit gilt ab 12:00.",
      },
      expenses: {
        name: "Auslagen",
        title: "Auslagen exportieren",
        hint: "Für die Buchhaltung, mit oder ohne Belege",
      },
      plan: {
        name: "Einsatzplan",
        title: "Einsatzplan exportieren",
        hint: "In Excel bearbeiten und wieder importieren",
      },
      daysOnBoard: {
        name: "Tage an Bord",
        title: "Bordtage exportieren",
        hint: "Pro Person und Monat, für die Lohnabrechnung",
      },
      bunker: {
        name: "Bunkerstände",
        title: "Bunkerstände exportieren",
        hint: "Stände und Verbrauch pro Schiff",
      },
    },
    import: {
      action: "Importieren",
      order: "Erst Schiffe und Personen, dann die Planung",
    },
    start: {
      limits: "Bis 5 MB und 10.000 Zeilen",
      headline: "Eigene Liste nutzen",
      dropHint: "oder ziehen Sie die Datei hierher",
      dropHeadline: "Zum Einlesen loslassen",
      reading: "Datei wird gelesen…",
      caption:
        "Excel oder CSV, mit niederländischen, englischen oder deutschen Überschriften. Vor dem Speichern sehen Sie, was jede Zeile bewirkt.",
      chooseFile: "Datei auswählen",
      failed: "Die Datei konnte nicht gelesen werden",
    },
    template: {
      title: "Noch keine Liste?",
      hint: "Füllen Sie die Vorlage aus",
      language: "Sprache der Vorlage",
      download: "Vorlage herunterladen",
    },
    actions: {
      create: "Neu",
      update: "Geändert",
      unchanged: "Unverändert",
      error: "Fehler",
    },
    states: {
      unmapped: {
        headline: "Spalten zuordnen",
        caption: "Nicht jede Überschrift wurde erkannt. Geben Sie an, was in den Spalten steht.",
      },
      empty: {
        headline: "Keine Zeilen gefunden",
        caption: "Füllen Sie Zeilen unter den Überschriften aus und wählen Sie die Datei erneut.",
      },
      invalid: {
        headline_one: "{{count, number}} Zeile mit Fehler",
        headline_other: "{{count, number}} Zeilen mit Fehlern",
        caption:
          "Korrigieren Sie die Datei und wählen Sie sie erneut. Importiert wird erst, wenn jede Zeile stimmt.",
      },
      ready: {
        headline: "Bereit zum Import",
        caption: "Prüfen Sie die Zeilen unten. Leere Zellen löschen nichts.",
      },
      unchanged: {
        headline: "Nichts zu ändern",
        caption: "Alles aus dieser Datei steht bereits in Walboord.",
      },
    },
    review: {
      nothingSaved: "Noch ist nichts gespeichert",
      otherFile: "Andere Datei auswählen",
      commit_one: "{{count, number}} Zeile importieren",
      commit_other: "{{count, number}} Zeilen importieren",
      invite_one: "{{count, number}} Person per E-Mail einladen",
      invite_other: "{{count, number}} Personen per E-Mail einladen",
      inviteHint: "Sie können jede Person auch später einladen.",
      notified_one: "{{count, number}} Person erhält eine Mitteilung.",
      notified_other: "{{count, number}} Personen erhalten je eine Mitteilung.",
      rows: "Zeilen",
      allRows: "Alle Zeilen",
      row: "Zeile {{number}}",
      column: "Spalte {{columnLetter}} ({{header}})",
      emptyValue: "leer",
    },
    table: {
      row: "Zeile",
      name: "Name",
      details: "Angaben",
      outcome: "Ergebnis",
    },
    codePage: {
      title: "Welche Schreibweise stimmt?",
      cause:
        "Diese CSV-Datei gibt nicht an, wie Sonderzeichen gespeichert sind. Zeile {{rowNumber}} lässt sich daher auf zwei Arten lesen.",
      neither: "Keine von beiden? Speichern Sie die Datei als .xlsx oder als CSV UTF-8.",
      names: {
        cp1252: "Westeuropäisch, etwa Deutsch und Niederländisch",
        cp1250: "Mitteleuropäisch, etwa Polnisch, Tschechisch und Rumänisch",
      },
    },
    mapping: {
      title: "Spalten",
      edit: "Spalten zuordnen",
      hint: "Wählen Sie, was jede Spalte enthält",
      sheet: "Tabellenblatt",
      sheetName: "Blatt: {{sheetName}}",
      ignored: "Nicht importiert: {{headers}}",
      missing: "Keine Spalte für {{labels}}",
      choose: "Auswählen",
      ignore: "Nicht importieren",
      sample: "Zum Beispiel: {{sample}}",
      apply: "Übernehmen",
    },
    result: {
      headline_one: "{{count, number}} Zeile importiert",
      headline_other: "{{count, number}} Zeilen importiert",
      saved: "Gespeichert",
      nextStep: "Nächster Schritt",
      showPeople: "Personen anzeigen",
      showFleet: "Flotte anzeigen",
    },
    export: {
      action: "Exportieren",
      hint: "Für einen Zeitraum Ihrer Wahl",
      period: "Zeitraum",
      customPeriod: "Eigener Zeitraum",
      dates: "Erster und letzter Tag",
      presets: {
        thisMonth: "Dieser Monat",
        lastMonth: "Letzter Monat",
        thisQuarter: "Dieses Quartal",
        lastQuarter: "Letztes Quartal",
        thisYear: "Dieses Jahr",
        lastYear: "Letztes Jahr",
      },
      allStatuses: "Alle Status",
      dateBasis: "Der Zeitraum gilt für",
      spentDate: "Belegdatum",
      paidDate: "Erstattungsdatum",
      format: "Dateityp",
      receipts: "Belege beifügen",
      receiptsHint: "Eine ZIP-Datei. Jede Zeile verweist auf ihren Beleg.",
    },
    errors: {
      spreadsheet_too_large:
        "Die Datei ist größer als 5 MB. Teilen Sie sie auf oder entfernen Sie Bilder und andere Blätter.",
      workbook_too_large:
        "Die Arbeitsmappe enthält zu viele Daten. Kopieren Sie nur die Liste in eine neue Datei.",
      too_many_rows:
        "Die Datei hat mehr als 10.000 Zeilen. Teilen Sie sie in kleinere Dateien auf.",
      spreadsheet_empty: "Hier stehen keine Zeilen.",
      spreadsheet_unreadable:
        "Dies ist keine lesbare Excel- oder CSV-Datei. Speichern Sie sie erneut als .xlsx.",
      spreadsheet_legacy:
        "Dies ist eine alte .xls-Datei, oder sie hat ein Passwort. Speichern Sie sie als .xlsx ohne Passwort.",
      delimiter_ambiguous:
        "Es ist unklar, ob Kommas, Semikolons oder Tabulatoren die Spalten trennen. Speichern Sie die Datei als .xlsx.",
      quote_unbalanced:
        "In Zeile {{rowNumber}} ist ein Anführungszeichen nicht richtig geschlossen.",
      import_has_errors:
        "Seit der Vorschau hat sich etwas geändert, daher wurde nichts importiert. Prüfen Sie die Zeilen erneut.",
      export_too_large:
        "Die Belege sind zusammen größer als 250 MB. Wählen Sie einen kürzeren Zeitraum.",
      choice_unknown: "Verwenden Sie einen dieser Werte: {{choices}}.",
      number_unreadable: "Geben Sie eine ganze Zahl ein.",
      date_unreadable: "Dies ist kein Datum. Schreiben Sie Tag, Monat und Jahr, etwa 01.05.2027.",
      date_month_first:
        "Der Monat scheint vorn zu stehen. Schreiben Sie jedes Datum der Datei mit dem Tag zuerst.",
      time_unreadable: "Dies ist keine Uhrzeit. Schreiben Sie zum Beispiel 12:00.",
      phone_is_number:
        "Excel hat dies als Zahl gespeichert und die 0 oder das + entfernt. Formatieren Sie die Spalte als Text und geben Sie es erneut ein.",
      letters_lost:
        "Beim Speichern ist ein Buchstabe dieses Namens verloren gegangen. Korrigieren Sie den Namen und speichern Sie die Datei als .xlsx.",
      formula_error: "Die Formel in dieser Zelle liefert einen Fehler.",
      row_duplicate: "Dies steht auch in Zeile {{otherRowNumber}}.",
      id_duplicate:
        "Zeile {{otherRowNumber}} hat dieselbe ID. Leeren Sie diese Zelle für einen neuen Einsatz.",
      own_role_change: "Ihre eigene Rolle können Sie nicht per Import ändern.",
      person_unknown:
        "Niemand hat diesen Namen. Prüfen Sie die Schreibweise oder importieren Sie zuerst die Personen.",
      person_ambiguous: "Mehrere Personen haben diesen Namen. Ergänzen Sie die E-Mail-Adresse.",
      person_mismatch: "Die E-Mail-Adresse in dieser Zeile gehört einer anderen Person.",
      person_identifier_differs:
        "Eine Person dieses Namens hat eine andere E-Mail-Adresse. Ändern Sie sie unter Personen oder führen Sie beide in der Datei auf.",
      vessel_unknown:
        "Kein Schiff hat diesen Namen. Prüfen Sie die Schreibweise oder importieren Sie zuerst die Schiffe.",
      vessel_ambiguous: "Mehrere Schiffe haben diesen Namen. Ergänzen Sie die ENI-Nummer.",
      vessel_mismatch: "Die ENI-Nummer in dieser Zeile gehört zu einem anderen Schiff.",
      vessel_identifier_differs:
        "Ein Schiff dieses Namens hat eine andere ENI-Nummer. Ändern Sie sie beim Schiff oder führen Sie beide in der Datei auf.",
    },
  },
});
