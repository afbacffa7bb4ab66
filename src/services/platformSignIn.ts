import type * as GoogleSignInModule from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { AppSettings } from './appSettings';
import { getErrorCode } from './getErrorCode';
import type { PlatformCredential, PlatformSignIn } from './types';

export function createPlatformSignIn({
  appleClientId,
  googleClientId,
}: AppSettings): PlatformSignIn | undefined {
  if (Platform.OS === 'ios' && appleClientId) {
    return { provider: 'apple', requestCredential: requestAppleCredential };
  }
  if (Platform.OS === 'android' && googleClientId) {
    return { provider: 'google', requestCredential: () => requestGoogleCredential(googleClientId) };
  }
  return undefined;
}

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  try {
    const { identityToken, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    return buildCredential(identityToken, fullName && formatFullName(fullName));
  } catch (error) {
    if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential(webClientId: string): Promise<PlatformCredential | null> {
  const { GoogleSignin } = loadGoogleSignIn();
  GoogleSignin.configure({ webClientId });
  await GoogleSignin.hasPlayServices();
  // Without this, Google reuses the previous user's account and shows no account chooser.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  return data && buildCredential(data.idToken, data.user.name);
}

/** A static import would throw at start-up where the native module is missing, as in Expo Go. */
function loadGoogleSignIn(): typeof GoogleSignInModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-google-signin/google-signin');
}

function buildCredential(idToken: string | null, displayName: string | null): PlatformCredential {
  if (!idToken) throw new Error('sign-in response has no ID token');
  return { idToken, displayName: displayName || undefined };
}
