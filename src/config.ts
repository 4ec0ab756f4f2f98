/** Build settings. An entry point hands them to `<App>`. */
export interface AppConfig {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** The e-mail address shown for subscribing when the build has no store billing. */
  subscriptionContact: string | null;
}
