import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { once, TimeoutError, withTimeout } from 'es-toolkit';

import { BackupStoreError } from '@/services/backupStore';

import type { GoogleAccessTokenModule } from '../../../modules/google-access-token';
import type { AccessTokenProvider } from './accessTokenProvider';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TOKEN_TIMEOUT_MS = 30_000;

// The library passes native error codes through as strings.
const NETWORK_ERROR_CODES = [
  '7', // Android: CommonStatusCodes.NETWORK_ERROR
  '15', // Android: CommonStatusCodes.TIMEOUT
  '-5', // iOS: OIDErrorCodeNetworkError
  '-1001', // iOS: NSURLErrorTimedOut
  '-1009', // iOS: NSURLErrorNotConnectedToInternet
];

function isNetworkError(error: unknown): boolean {
  if (error instanceof TimeoutError) return true;
  if (!isErrorWithCode(error)) return false;
  // On Android every failure of a token request has the same code, so only the message differs.
  return NETWORK_ERROR_CODES.includes(error.code) || /network/i.test(error.message);
}

function throwStoreError(cause: unknown): never {
  const failure = isNetworkError(cause) ? 'offline' : 'signIn';
  throw new BackupStoreError(failure, `Google Sign-In failed: ${String(cause)}`, { cause });
}

/**
 * Android ignores `iosClientId`: it identifies the app by package name and signing certificate.
 * `androidModule` is undefined on iOS.
 */
export function createGoogleTokenProvider(
  iosClientId: string | undefined,
  androidModule: GoogleAccessTokenModule | undefined,
): AccessTokenProvider {
  // Deferred, so that the Google SDK stays unconfigured for a user who never chooses Drive.
  const configureSdk = once(() => GoogleSignin.configure({ scopes: [DRIVE_SCOPE], iosClientId }));
  let pendingToken: Promise<string> | null = null;

  async function signOut(): Promise<void> {
    if (!GoogleSignin.hasPreviousSignIn()) return;
    configureSdk();
    await GoogleSignin.signOut();
  }

  async function signIn(): Promise<boolean> {
    configureSdk();
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // With a saved session, Android skips the prompts and returns that session, even a revoked one.
    await signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return false;
    if (response.data.scopes.includes(DRIVE_SCOPE)) return true;
    // The consent screen lets the user sign in and leave the Drive permission unchecked.
    await signOut();
    throw new Error(`The scope was not granted: scope=${DRIVE_SCOPE}`);
  }

  async function fetchAccessToken(): Promise<string> {
    configureSdk();
    // iOS has no current user until this call restores the session.
    const response = await GoogleSignin.signInSilently();
    if (response.type !== 'success') throw new Error(`No saved session: type=${response.type}`);
    // On Android, `getTokens` opens the consent prompt when access was revoked.
    if (androidModule) return androidModule.getAccessToken(response.data.user.email, DRIVE_SCOPE);
    const { accessToken } = await GoogleSignin.getTokens();
    return accessToken;
  }

  // Concurrent callers share one request, because Android rejects a call that another overlaps.
  function getAccessToken(): Promise<string> {
    pendingToken ??= withTimeout(fetchAccessToken, TOKEN_TIMEOUT_MS)
      .catch(throwStoreError)
      .finally(() => {
        pendingToken = null;
      });
    return pendingToken;
  }

  return {
    isSignedIn: () => GoogleSignin.hasPreviousSignIn(),
    signIn: () => signIn().catch(throwStoreError),
    signOut: () => signOut().catch(throwStoreError),
    getAccessToken,
    async refreshAccessToken(rejectedToken) {
      // Acts on Android only. iOS replaces a token only when it is about to expire.
      await GoogleSignin.clearCachedAccessToken(rejectedToken).catch(throwStoreError);
      return getAccessToken();
    },
  };
}
