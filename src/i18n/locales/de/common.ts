import type { Messages } from '../../messages'

export const common: Messages['common'] = {
  comma: ', ',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  save: 'Speichern',
  next: 'Weiter',
  delete: 'Löschen',
  dismiss: 'Verstanden',
  retry: 'Erneut versuchen',
  optional: '%{label} (optional)',
  progress: '%{step} von %{steps}',
  chooseDate: 'Datum wählen',
  clearDate: 'Datum entfernen',
  openSettings: 'Einstellungen öffnen',
  browserSettings:
    'Erlaube es in den Website-Einstellungen deines Browsers, neben der Adressleiste.',
  discard: {
    title: 'Änderungen verwerfen?',
    body: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
}
