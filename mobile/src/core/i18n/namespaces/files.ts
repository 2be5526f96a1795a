import { defineNamespace } from "../defineNamespace";

export const files = defineNamespace({
  en: {
    takePhoto: "Take photo",
    choosePhoto: "Choose photo",
    choosePdf: "Choose PDF",
    chooseFile: "Choose file",
    viewPhoto: "View photo {{position}}",
    removePhoto: "Remove photo {{position}}",
    photoLimit: "You can add up to {{maxCount}} photos. Remove one to add another.",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    previous: "Previous photo",
    next: "Next photo",
    position: "{{position}} of {{total}}",
    cameraDeniedTitle: "No access to the camera",
    cameraDeniedMessage:
      "Allow the camera for Walboord in your phone’s settings, or choose an existing photo.",
    openSettings: "Settings",
    errors: {
      file_empty: "This file is empty. Choose another.",
      file_type_unsupported:
        "This type of file is not supported. Use a PDF or a photo (JPEG, PNG or HEIC).",
      file_not_a_photo: "This file is not a photo. Use a JPEG, PNG or HEIC.",
      file_corrupt: "This file is damaged and cannot be opened. Choose another.",
      file_encrypted: "This PDF has a password. Save it without one and try again.",
      file_too_large: "This file is larger than 10 MB.",
      file_too_many_pixels: "This photo has more than 100 megapixels.",
      file_too_many_pages: "This PDF has more than 30 pages.",
      file_missing: "The file is no longer on this device. Add it again.",
      too_many_files_picked: "You chose more files than fit. Only the first were added.",
    },
  },
  nl: {
    takePhoto: "Foto maken",
    choosePhoto: "Foto kiezen",
    choosePdf: "PDF kiezen",
    chooseFile: "Bestand kiezen",
    viewPhoto: "Foto {{position}} bekijken",
    removePhoto: "Foto {{position}} verwijderen",
    photoLimit:
      "Je kunt maximaal {{maxCount}} foto’s toevoegen. Verwijder er een om een andere toe te voegen.",
    zoomIn: "Inzoomen",
    zoomOut: "Uitzoomen",
    previous: "Vorige foto",
    next: "Volgende foto",
    position: "{{position}} van {{total}}",
    cameraDeniedTitle: "Geen toegang tot de camera",
    cameraDeniedMessage:
      "Geef Walboord in de instellingen van je telefoon toegang tot de camera, of kies een bestaande foto.",
    openSettings: "Instellingen",
    errors: {
      file_empty: "Dit bestand is leeg. Kies een ander.",
      file_type_unsupported:
        "Dit soort bestand wordt niet ondersteund. Gebruik een PDF of een foto (JPEG, PNG of HEIC).",
      file_not_a_photo: "Dit bestand is geen foto. Gebruik een JPEG, PNG of HEIC.",
      file_corrupt: "Dit bestand is beschadigd en kan niet worden geopend. Kies een ander.",
      file_encrypted:
        "Deze PDF heeft een wachtwoord. Sla hem op zonder wachtwoord en probeer het opnieuw.",
      file_too_large: "Dit bestand is groter dan 10 MB.",
      file_too_many_pixels: "Deze foto heeft meer dan 100 megapixels.",
      file_too_many_pages: "Deze PDF heeft meer dan 30 pagina’s.",
      file_missing: "Het bestand staat niet meer op dit apparaat. Voeg het opnieuw toe.",
      too_many_files_picked: "Je hebt te veel bestanden gekozen. Alleen de eerste zijn toegevoegd.",
    },
  },
  de: {
    takePhoto: "Foto aufnehmen",
    choosePhoto: "Foto auswählen",
    choosePdf: "PDF auswählen",
    chooseFile: "Datei auswählen",
    viewPhoto: "Foto {{position}} ansehen",
    removePhoto: "Foto {{position}} entfernen",
    photoLimit:
      "Sie können bis zu {{maxCount}} Fotos hinzufügen. Entfernen Sie eines, um ein anderes hinzuzufügen.",
    zoomIn: "Vergrößern",
    zoomOut: "Verkleinern",
    previous: "Voriges Foto",
    next: "Nächstes Foto",
    position: "{{position}} von {{total}}",
    cameraDeniedTitle: "Kein Zugriff auf die Kamera",
    cameraDeniedMessage:
      "Erlauben Sie Walboord in den Einstellungen Ihres Telefons den Zugriff auf die Kamera oder wählen Sie ein vorhandenes Foto.",
    openSettings: "Einstellungen",
    errors: {
      file_empty: "Diese Datei ist leer. Wählen Sie eine andere.",
      file_type_unsupported:
        "Dieser Dateityp wird nicht unterstützt. Verwenden Sie ein PDF oder ein Foto (JPEG, PNG oder HEIC).",
      file_not_a_photo: "Diese Datei ist kein Foto. Verwenden Sie JPEG, PNG oder HEIC.",
      file_corrupt:
        "Diese Datei ist beschädigt und lässt sich nicht öffnen. Wählen Sie eine andere.",
      file_encrypted:
        "Dieses PDF ist passwortgeschützt. Speichern Sie es ohne Passwort und versuchen Sie es erneut.",
      file_too_large: "Diese Datei ist größer als 10 MB.",
      file_too_many_pixels: "Dieses Foto hat mehr als 100 Megapixel.",
      file_too_many_pages: "Dieses PDF hat mehr als 30 Seiten.",
      file_missing: "Die Datei ist nicht mehr auf diesem Gerät. Fügen Sie sie erneut hinzu.",
      too_many_files_picked:
        "Sie haben zu viele Dateien gewählt. Nur die ersten wurden hinzugefügt.",
    },
  },
});
