import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

export interface GoogleSignIn {
  /** Resolves to `undefined` when the user cancels. */
  requestIdToken(): Promise<string | undefined>;
}

/** Returns `undefined` when the client ID that this platform needs is not configured. */
export function createGoogleSignIn(clientIds: {
  webClientId?: string;
  iosClientId?: string;
}): GoogleSignIn | undefined {
  const requiredClientId = Platform.OS === 'ios' ? clientIds.iosClientId : clientIds.webClientId;
  if (!requiredClientId) return undefined;

  return {
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      // Runup keeps its own session; ending Google's shows the account chooser next time.
      await GoogleSignin.signOut();
      return response.data?.idToken ?? undefined;
    },
  };
}
