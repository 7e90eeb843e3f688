import './page.css';
import type { System } from '../system.ts';

export const system: System = {
  languageCodes: navigator.languages.map((languageTag) => languageTag.replace(/-.*/, '')),
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
  setPageTitle(title) {
    document.title = title;
  },
  subscribeToEscapeKey(listener) {
    function handleKeyUp({ key }: KeyboardEvent) {
      if (key === 'Escape') listener();
    }
    // An open Modal handles Escape's keyup on `document` and stops it there, before it reaches `window`.
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  },
  async openUrl(url) {
    window.open(url, url.startsWith('tel:') ? '_self' : '_blank', 'noopener');
  },
  openAppSettings: null,
};
