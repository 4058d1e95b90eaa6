import { attemptAsync } from 'es-toolkit';

import { createExclusiveRunner } from '@/lib/exclusiveRunner';
import { memoizeByReference } from '@/lib/memoizeByReference';
import {
  addFailedAttempt,
  hasLockout,
  INITIAL_ATTEMPT_STATE,
  normalizeLockout,
  type AttemptState,
} from '@/lib/passcode/lockout';
import { parsePasscodeRecord, type PasscodeRecord } from '@/lib/passcode/passcodeRecord';
import type { Services } from '@/services/services';

const PASSCODE_KEY = 'passcode';

export interface Verification {
  /** `lockedOut` includes the wrong entry that starts the lockout. */
  result: 'accepted' | 'wrong' | 'lockedOut';
  attempts: AttemptState;
}

/** The passcode in secure storage. Operations run one at a time, and reject when storage does. */
interface PasscodeRepository {
  /** Resolves with null when no passcode is stored. */
  readAttempts(): Promise<AttemptState | null>;
  resetAttempts(): Promise<void>;
  verifyPasscode(passcode: string): Promise<Verification>;
  savePasscode(passcode: string): Promise<void>;
  deletePasscode(): Promise<void>;
}

function createPasscodeRepository(services: Services): PasscodeRepository {
  const { clock, cryptography, secureStorage } = services;
  // Interleaved read-modify-write cycles could drop an attempt or rewrite a deleted passcode.
  const runExclusive = createExclusiveRunner();

  function computeHash(passcode: string, salt: string): Promise<string> {
    return cryptography.computeSha256(`${salt}:${passcode}`);
  }

  function writeRecord(record: PasscodeRecord): Promise<void> {
    return secureStorage.setValue(PASSCODE_KEY, JSON.stringify(record));
  }

  async function readRecord(): Promise<PasscodeRecord | null> {
    const json = await secureStorage.getValue(PASSCODE_KEY);
    if (json === null) return null;
    const record = parsePasscodeRecord(json);
    const attempts = normalizeLockout(record.attempts, clock.getNow().getTime());
    // A shortened deadline must be stored, or every read would restart the lockout.
    if (attempts !== record.attempts) await writeRecord({ ...record, attempts });
    return { ...record, attempts };
  }

  async function readAttempts(): Promise<AttemptState | null> {
    return (await readRecord())?.attempts ?? null;
  }

  async function resetAttempts(): Promise<void> {
    const record = await readRecord();
    if (record) await writeRecord({ ...record, attempts: INITIAL_ATTEMPT_STATE });
  }

  async function verifyPasscode(passcode: string): Promise<Verification> {
    const record = await readRecord();
    if (!record) throw new Error(`Passcode record is missing: key=${PASSCODE_KEY}`);
    if (hasLockout(record.attempts)) return { result: 'lockedOut', attempts: record.attempts };

    // The attempt is stored as failed before the comparison, so killing the app cannot undo it.
    const attempts = addFailedAttempt(record.attempts, clock.getNow().getTime());
    await writeRecord({ ...record, attempts });
    const hash = await computeHash(passcode, record.salt);
    if (hash !== record.hash) {
      return { result: hasLockout(attempts) ? 'lockedOut' : 'wrong', attempts };
    }

    // A failed reset leaves one extra attempt counted, which is no reason to refuse the owner.
    await attemptAsync(resetAttempts);
    return { result: 'accepted', attempts: INITIAL_ATTEMPT_STATE };
  }

  async function savePasscode(passcode: string): Promise<void> {
    const salt = cryptography.createUuid();
    const hash = await computeHash(passcode, salt);
    await writeRecord({ salt, hash, attempts: INITIAL_ATTEMPT_STATE });
  }

  return {
    readAttempts: () => runExclusive(readAttempts),
    resetAttempts: () => runExclusive(resetAttempts),
    verifyPasscode: (passcode) => runExclusive(() => verifyPasscode(passcode)),
    savePasscode: (passcode) => runExclusive(() => savePasscode(passcode)),
    deletePasscode: () => runExclusive(() => secureStorage.removeValue(PASSCODE_KEY)),
  };
}

/** Returns one repository, and so one mutex, per `services`. */
export const getPasscodeRepository = memoizeByReference(createPasscodeRepository);
