export interface User {
  readonly id: string;
  readonly email: string;
  readonly isEmailVerified: boolean;
}

/** A refusal, a timeout or a network failure rejects with a UserFacingError. */
export interface Authentication {
  /** False in a build without a server. */
  readonly isAvailable: boolean;
  /** Reports the restored user, then each change. Returns the function that unsubscribes. */
  watchUser(listener: (user: User | null) => void): () => void;
  /** Resolves to null while signed out. */
  getIdToken(): Promise<{ readonly userId: string; readonly idToken: string } | null>;
  createAccount(email: string, password: string): Promise<User>;
  signInWithPassword(email: string, password: string): Promise<User>;
  signInWithToken(customToken: string): Promise<User>;
  /** Needs a recent sign-in. Signs the account's other devices out. */
  changePassword(password: string): Promise<void>;
  signOut(): Promise<void>;
}
