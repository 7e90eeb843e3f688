export interface System {
  /** The device's preferred languages, such as `de`, best first. */
  languageCodes: string[];
  /** Tells a browser and its screen reader which language the page is in. */
  declareLanguage?(language: string): void;
  /** Names a browser's tab. */
  setPageTitle?(title: string): void;
  /** Reports each Escape in a browser that no dialog has handled. Returns the function that unsubscribes. */
  subscribeToEscapeKey?(listener: () => void): () => void;
  /** Opens a web or `tel:` URL. */
  openUrl(url: string): Promise<void>;
  /** Null in a browser, where a page cannot open its own permission settings. */
  openAppSettings: (() => void) | null;
}
