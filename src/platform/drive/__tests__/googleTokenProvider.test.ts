import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleAccessTokenModule } from '../../../../modules/google-access-token';
import { createGoogleTokenProvider } from '../googleTokenProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {},
  isErrorWithCode: (error: object) => 'code' in error,
}));

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

function buildSuccessResponse(scopes = ['email', DRIVE_SCOPE]) {
  return { type: 'success', data: { scopes, user: { email: 'user@example.com' } } };
}

function buildNativeError(code: string, message = 'Native error') {
  return Object.assign(new Error(message), { code });
}

function createProvider(androidModule?: GoogleAccessTokenModule) {
  const sdk = Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn().mockResolvedValue(true),
    hasPreviousSignIn: jest.fn().mockReturnValue(false),
    signIn: jest.fn().mockResolvedValue(buildSuccessResponse()),
    signInSilently: jest.fn().mockResolvedValue(buildSuccessResponse()),
    signOut: jest.fn().mockResolvedValue(null),
    getTokens: jest.fn().mockResolvedValue({ accessToken: 'token-1' }),
    clearCachedAccessToken: jest.fn().mockResolvedValue(null),
  });
  return { sdk, provider: createGoogleTokenProvider('ios-client-id', androidModule) };
}

afterEach(() => jest.useRealTimers());

describe('signIn', () => {
  it('requests the app-data scope only', async () => {
    const { sdk, provider } = createProvider();

    expect(await provider.signIn()).toBe(true);
    expect(sdk.configure.mock.calls).toEqual([
      [{ scopes: [DRIVE_SCOPE], iosClientId: 'ios-client-id' }],
    ]);
  });

  it('resolves with false when the user cancels', async () => {
    const { sdk, provider } = createProvider();
    sdk.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await provider.signIn()).toBe(false);
  });

  it('fails and discards the session when the user declines the Drive scope', async () => {
    const { sdk, provider } = createProvider();
    sdk.signIn.mockImplementation(async () => {
      sdk.hasPreviousSignIn.mockReturnValue(true);
      return buildSuccessResponse(['email']);
    });

    await expect(provider.signIn()).rejects.toMatchObject({ failure: 'signIn' });
    expect(sdk.signOut).toHaveBeenCalledTimes(1);
  });

  it('fails as signIn without Google Play services', async () => {
    const { sdk, provider } = createProvider();
    sdk.hasPlayServices.mockRejectedValue(buildNativeError('PLAY_SERVICES_NOT_AVAILABLE'));

    await expect(provider.signIn()).rejects.toMatchObject({ failure: 'signIn' });
  });
});

describe('signOut', () => {
  it('configures the SDK first, as Android requires', async () => {
    const { sdk, provider } = createProvider();
    sdk.hasPreviousSignIn.mockReturnValue(true);

    await provider.signOut();

    expect(sdk.configure.mock.invocationCallOrder[0]).toBeLessThan(
      sdk.signOut.mock.invocationCallOrder[0],
    );
  });

  it('leaves the SDK unconfigured when there is no session', async () => {
    const { sdk, provider } = createProvider();

    await provider.signOut();

    expect(sdk.configure).not.toHaveBeenCalled();
  });
});

describe('getAccessToken', () => {
  it('fails as signIn, with no prompt, when there is no saved session', async () => {
    const { sdk, provider } = createProvider();
    sdk.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(provider.getAccessToken()).rejects.toMatchObject({ failure: 'signIn' });
    expect(sdk.signIn).not.toHaveBeenCalled();
  });

  it('makes one native call for concurrent callers', async () => {
    const { sdk, provider } = createProvider();

    const tokens = await Promise.all([provider.getAccessToken(), provider.getAccessToken()]);

    expect(tokens).toEqual(['token-1', 'token-1']);
    expect(sdk.getTokens).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['7', 'NETWORK_ERROR', 'offline'],
    ['-5', 'The user canceled the sign in request.', 'offline'],
    ['-10', 'invalid_grant', 'signIn'],
  ])('classifies code %s with message "%s" as %s', async (code, message, failure) => {
    const { sdk, provider } = createProvider();
    sdk.getTokens.mockRejectedValue(buildNativeError(code, message));

    await expect(provider.getAccessToken()).rejects.toMatchObject({ failure });
  });

  it('succeeds after a failed call', async () => {
    const { sdk, provider } = createProvider();
    sdk.getTokens.mockRejectedValueOnce(buildNativeError('7'));
    await expect(provider.getAccessToken()).rejects.toThrow();

    expect(await provider.getAccessToken()).toBe('token-1');
  });

  it('fails as offline when the SDK does not respond in 30 seconds', async () => {
    jest.useFakeTimers();
    const { sdk, provider } = createProvider();
    sdk.signInSilently.mockReturnValue(new Promise(() => {}));

    const token = provider.getAccessToken();
    jest.advanceTimersByTime(30_000);

    await expect(token).rejects.toMatchObject({ failure: 'offline' });
  });
});

describe('getAccessToken on Android', () => {
  it('requests the Drive scope for the signed-in account', async () => {
    const getAccessToken = jest.fn().mockResolvedValue('android-token');
    const { provider } = createProvider({ getAccessToken });

    expect(await provider.getAccessToken()).toBe('android-token');
    expect(getAccessToken).toHaveBeenCalledWith('user@example.com', DRIVE_SCOPE);
  });

  it('never calls getTokens, which prompts after access is revoked', async () => {
    const { sdk, provider } = createProvider({ getAccessToken: async () => 'android-token' });

    await provider.getAccessToken();
    await provider.refreshAccessToken('android-token');

    expect(sdk.getTokens).not.toHaveBeenCalled();
  });

  it.each([
    ['java.io.IOException: NetworkError', 'offline'],
    ['com.google.android.gms.auth.UserRecoverableAuthException: NeedRemoteConsent', 'signIn'],
    ['com.google.android.gms.auth.GoogleAuthException: BadAuthentication', 'signIn'],
  ])('classifies "%s" as %s', async (message, failure) => {
    const error = buildNativeError('ERR_UNEXPECTED', message);
    const { provider } = createProvider({ getAccessToken: () => Promise.reject(error) });

    await expect(provider.getAccessToken()).rejects.toMatchObject({ failure });
  });
});

describe('refreshAccessToken', () => {
  it('removes the rejected token from the native cache', async () => {
    const { sdk, provider } = createProvider();

    expect(await provider.refreshAccessToken('expired-token')).toBe('token-1');
    expect(sdk.clearCachedAccessToken).toHaveBeenCalledWith('expired-token');
  });
});
