export const errors = {
  input: {
    required: 'A note needs some text.',
    tooLong: 'Use at most %{max} characters.',
    notNumber: 'Enter a number.',
    notWhole: 'Enter a whole number.',
    outOfRange: 'Enter a number in the range %{min}–%{max}.',
    futureDate: 'The date cannot be in the future.',
  },
  noNickname: 'Give the plant a nickname.',
  wholeDays: 'Enter whole days.',
  failure: {
    storage:
      'Could not save, so nothing was changed. The device’s storage may be full.',
    unreadable:
      'This plant’s stored data cannot be read, so nothing was changed.',
    gone: 'This has been deleted.',
    futureDate: 'The date cannot be in the future.',
    plantLimit:
      'The app holds up to %{plants} plants. Delete one to add another.',
    notAnImage: 'That file could not be read as an image.',
    photoTooLarge: 'That photo is larger than %{megabytes} MB.',
  },
  damaged: {
    one: '%{count} stored record is damaged and could not be read. It is kept untouched, and everything else is here.',
    other:
      '%{count} stored records are damaged and could not be read. They are kept untouched, and everything else is here.',
  },
  newer: {
    one: '%{count} record comes from a newer version of the app and is kept untouched. Update the app to open it.',
    other:
      '%{count} records come from a newer version of the app and are kept untouched. Update the app to open them.',
  },
  load: {
    title: 'Your data could not be read',
    body: 'The device’s storage did not answer. Try again, or restart the device.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'This screen stopped working. What you saved is safe.',
  },
  missing: {
    title: 'Nothing here',
    body: 'It may have been deleted.',
  },
  toToday: 'Back to Today',
}
