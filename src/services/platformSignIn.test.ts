import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createPlatformSignIn } from './platformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(async () => ({ data: { idToken: 'google-token', user: { name: 'Dana' } } })),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  formatFullName: ({ givenName }: { givenName: string | null }) => givenName ?? '',
  signInAsync: jest.fn(),
}));

const SETTINGS = { appleClientId: 'apple-client', googleClientId: 'google-client' };

function requestCredential() {
  return createPlatformSignIn(SETTINGS)!.requestCredential();
}

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  function mockAppleResponse(identityToken: string | null, givenName: string | null) {
    const credential = { identityToken, fullName: { givenName } } as AppleAuthenticationCredential;
    jest.mocked(signInAsync).mockResolvedValueOnce(credential);
  }

  test('is absent without appleClientId', () => {
    expect(createPlatformSignIn({ ...SETTINGS, appleClientId: undefined })).toBeUndefined();
  });

  test("returns Apple's token and name", async () => {
    mockAppleResponse('apple-token', 'Dana');

    expect(await requestCredential()).toEqual({ idToken: 'apple-token', displayName: 'Dana' });
  });

  test('omits the name after the first sign-in', async () => {
    mockAppleResponse('apple-token', null);

    expect(await requestCredential()).toEqual({ idToken: 'apple-token' });
  });

  test('returns null when the user cancels', async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await requestCredential()).toBeNull();
  });

  test('rejects a response without a token', async () => {
    mockAppleResponse(null, 'Dana');

    await expect(requestCredential()).rejects.toThrow('no ID token');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('is absent without googleClientId', () => {
    expect(createPlatformSignIn({ ...SETTINGS, googleClientId: undefined })).toBeUndefined();
  });

  test("returns Google's token and name", async () => {
    expect(await requestCredential()).toEqual({ idToken: 'google-token', displayName: 'Dana' });
  });

  test('requests a token for googleClientId', async () => {
    await requestCredential();

    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'google-client' });
  });

  test("signs the previous user's account out", async () => {
    await requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('returns null when the user cancels', async () => {
    const response: SignInResponse = { type: 'cancelled', data: null };
    jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce(response);

    expect(await requestCredential()).toBeNull();
  });
});
