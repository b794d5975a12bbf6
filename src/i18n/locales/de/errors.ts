import type { Messages } from '../../messages'

export const errors: Messages['errors'] = {
  input: {
    required: 'Eine Notiz braucht einen Text.',
    tooLong: 'Verwende höchstens %{max} Zeichen.',
    notNumber: 'Gib eine Zahl ein.',
    notWhole: 'Gib eine ganze Zahl ein.',
    outOfRange: 'Gib eine Zahl im Bereich %{min}–%{max} ein.',
    futureDate: 'Das Datum darf nicht in der Zukunft liegen.',
  },
  noNickname: 'Gib der Pflanze einen Namen.',
  wholeDays: 'Gib ganze Tage ein.',
  failure: {
    storage:
      'Speichern fehlgeschlagen, nichts wurde geändert. Vielleicht ist der Speicher voll.',
    unreadable:
      'Die Daten dieser Pflanze sind nicht lesbar, nichts wurde geändert.',
    gone: 'Das wurde gelöscht.',
    futureDate: 'Das Datum darf nicht in der Zukunft liegen.',
    plantLimit:
      'Die App fasst bis zu %{plants} Pflanzen. Lösche eine, um eine neue hinzuzufügen.',
    notAnImage: 'Diese Datei ließ sich nicht als Bild lesen.',
    photoTooLarge: 'Dieses Foto ist größer als %{megabytes} MB.',
  },
  damaged: {
    one: '%{count} Datensatz ist beschädigt und nicht lesbar. Er bleibt unverändert erhalten, alles andere ist da.',
    other:
      '%{count} Datensätze sind beschädigt und nicht lesbar. Sie bleiben unverändert erhalten, alles andere ist da.',
  },
  newer: {
    one: '%{count} Datensatz stammt aus einer neueren Version der App und bleibt unverändert. Aktualisiere die App, um ihn zu öffnen.',
    other:
      '%{count} Datensätze stammen aus einer neueren Version der App und bleiben unverändert. Aktualisiere die App, um sie zu öffnen.',
  },
  load: {
    title: 'Deine Daten ließen sich nicht lesen',
    body: 'Der Speicher des Geräts hat nicht geantwortet. Versuche es erneut oder starte das Gerät neu.',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    body: 'Diese Ansicht funktioniert gerade nicht. Was du gespeichert hast, ist sicher.',
  },
  missing: {
    title: 'Hier ist nichts',
    body: 'Vielleicht wurde es gelöscht.',
  },
  toToday: 'Zurück zu Heute',
}
