/** Supplies OAuth tokens with the Drive scope. Operations reject with `BackupStoreError`. */
export interface AccessTokenProvider {
  /** Reads the saved session; it does not use the network. */
  isSignedIn(): boolean;
  /** Shows the account and consent prompts. Resolves with false when the user cancels. */
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  /** Never shows a prompt. */
  getAccessToken(): Promise<string>;
  /** Discards `rejectedToken`, which Drive answered with 401, and obtains another. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}
