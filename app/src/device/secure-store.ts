/** Everything that the app keeps in the phone's keystore. All of it goes at sign-out. */
export const SECRET_NAMES = ['token', 'vaultKey', 'recordLock'] as const;
type SecretName = (typeof SECRET_NAMES)[number];

export interface SecureStore {
  read: (name: SecretName) => Promise<string | null>;
  write: (name: SecretName, value: string) => Promise<void>;
  remove: (name: SecretName) => Promise<void>;
}
