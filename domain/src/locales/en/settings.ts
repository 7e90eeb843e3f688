export const settings = {
  errors: { language_required: 'Choose at least one language.', category_count: 'Keep 1 to 30 categories.' },
};
