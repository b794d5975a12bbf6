export const common = {
  comma: ', ',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  next: 'Next',
  delete: 'Delete',
  dismiss: 'Got it',
  retry: 'Try again',
  optional: '%{label} (optional)',
  progress: '%{step} of %{steps}',
  chooseDate: 'Choose a date',
  clearDate: 'Clear the date',
  openSettings: 'Open settings',
  browserSettings:
    'Allow it in your browser’s settings for this site, next to the address bar.',
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered here has not been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
}
