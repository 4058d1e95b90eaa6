const query = new URLSearchParams(location.search);

/** Returns null when the parameter is absent. */
function readChoice<const Choice extends string>(name: string, choices: Choice[]): Choice | null {
  const value = query.get(name);
  const choice = choices.find((candidate) => candidate === value) ?? null;
  if (choice !== value) throw new Error(`Invalid ${name}=${value}; expected ${choices.join('|')}`);
  return choice;
}

function readNumber(name: string, defaultValue: number): number {
  return Number(query.get(name) ?? defaultValue);
}

/** The query parameters of the preview. `docs/development.md` describes each. */
export const previewOptions = {
  scenario: readChoice('scenario', ['demo', 'empty', 'large']) ?? 'demo',
  largeScenario: {
    seed: readNumber('seed', 1),
    taskCount: readNumber('taskCount', 50_000),
    seriesCount: readNumber('seriesCount', 100),
    categoryCount: readNumber('categoryCount', 20),
    todayTaskCount: readNumber('todayTaskCount', 0),
    overdueTaskCount: readNumber('overdueTaskCount', 0),
  },
  now: query.get('now'),
  device: readChoice('device', ['iphone', 'ipad', 'androidPhone', 'androidTablet']) ?? 'iphone',
  notificationPermission:
    readChoice('notificationPermission', ['granted', 'denied', 'undetermined']) ?? 'granted',
  screenLock:
    readChoice('screenLock', ['fingerprint', 'face', 'passcode', 'none']) ?? 'fingerprint',
  backup: {
    failure: readChoice('backupFailure', ['offline', 'signIn', 'quota']),
    isSignedOut: query.has('backupSignedOut'),
    latencyMs: readNumber('backupLatencyMs', 0),
  },
  storageFailure: readChoice('storageFailure', ['read', 'write']),
  hasRenderFailure: query.has('renderFailure'),
};
