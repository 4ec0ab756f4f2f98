export interface Clock {
  /** The phone's wall clock in epoch milliseconds. It can jump in either direction. */
  getTimeMs(): number;
}

export interface LocaleSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
}

export interface System {
  getLocaleSettings(): LocaleSettings;
  /** Reports each move to or from the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** One short pulse that confirms a save. */
  vibrateBriefly(): void;
  hideLaunchScreen(): Promise<void>;
}
