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
  async openUrl(url) {
    window.open(url, url.startsWith('tel:') ? '_self' : '_blank', 'noopener');
  },
  openAppSettings: null,
};
