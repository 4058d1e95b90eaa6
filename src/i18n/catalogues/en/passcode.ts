export const passcode = {
  title: 'Passcode',
  options: {
    offTitle: 'Keep your plans to yourself',
    offMessage:
      'A 4-digit passcode locks Jotday and hides your titles in widgets and notifications.',
    lockFooter: 'Jotday locks when it starts, and when you’ve been away for more than a minute.',
    titlesSection: 'Widgets and notifications',
    showTitles: 'Show titles',
    titlesHiddenFooter: 'Task titles stay hidden outside the app.',
    titlesShownFooter:
      'Anyone who can see your widgets or notifications can read your task titles, without the passcode.',
  },
  set: { title: 'Set passcode', done: 'Passcode is on' },
  change: { title: 'Change passcode', done: 'Passcode changed' },
  turnOff: { title: 'Turn off passcode', done: 'Passcode is off' },
  steps: {
    current: 'Enter your current passcode',
    new: 'Enter a new passcode',
    confirm: 'Enter it again to confirm',
  },
  newPasscodeHint: 'Forgetting it means erasing your data.',
  enteredDigits: 'Digits entered: {{entered}} of {{total}}',
  errors: {
    wrong: 'Wrong passcode. Try again.',
    mismatch: 'The passcodes didn’t match. Try again.',
    failed: 'This device’s secure storage didn’t respond. Try again.',
  },
  lockout_one: 'Too many attempts. Try again in {{count}} second.',
  lockout_other: 'Too many attempts. Try again in {{count}} seconds.',
  lock: {
    title: 'Enter passcode',
    unreadableTitle: 'Jotday can’t check your passcode',
    unreadableMessage:
      'This device’s secure storage didn’t respond, so Jotday stays locked. If it keeps happening, restart the device.',
  },
  biometrics: {
    faceId: 'Unlock with Face ID',
    touchId: 'Unlock with Touch ID',
    face: 'Unlock with your face',
    fingerprint: 'Unlock with fingerprint',
  },
  prompts: {
    unlock: 'Unlock Jotday',
    erase: 'Confirm it’s you to erase Jotday’s data',
    restore: 'Confirm it’s you to restore a backup',
  },
  forgot: {
    title: 'Forgot passcode?',
    message:
      'The only way to remove a forgotten passcode is to erase Jotday’s data. You can restore a backup afterwards.',
  },
  erase: {
    title: 'Erase all data?',
    message: 'Jotday starts over as if newly installed. This can’t be undone.',
    erasedLabel: 'Erased from this device',
    erasedDescription: 'Tasks, categories, D-Days, settings, passcode',
    keptLabel: 'Your backups are kept',
    lastBackup: 'Last cloud backup: {{date}}',
    noBackupLabel: 'No cloud backup from this device',
    noBackupDescription: 'Only a backup can bring erased data back',
    confirm: 'Erase all data',
    failedTitle: 'Erasing didn’t finish',
    failedMessage: 'Some data may still be on this device. Try again.',
    done: 'All data erased',
  },
} as const;
