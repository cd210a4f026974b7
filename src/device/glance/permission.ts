export interface Permission {
  /** Never shows a prompt. */
  isGranted(): Promise<boolean>;
  /**
   * Resolves to whether it was granted. Needs the app in the foreground. After two refusals Android
   * refuses without a prompt.
   */
  request(): Promise<boolean>;
}
