import type { settings as english } from '../en/settings.ts';

export const settings: typeof english = {
  errors: {
    language_required: 'Wählen Sie mindestens eine Sprache.',
    category_count: 'Behalten Sie 1 bis 30 Kategorien.',
  },
};
