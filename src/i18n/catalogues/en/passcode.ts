export const passcode = {
  title: 'Passcode',
  prompts: {
    unlock: 'Unlock Jotday',
    erase: 'Confirm it’s you to erase Jotday’s data',
    restore: 'Confirm it’s you to restore a backup',
  },
  erase: {
    done: 'All data erased',
  },
} as const;
