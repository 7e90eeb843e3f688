import { describeEventCategory } from '@patrol/domain/locales/describe';
import { DEFAULT_EVENT_CATEGORIES } from '@patrol/domain/schemas/organisation';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';

interface CategoriesField {
  value: string[];
  error: string | undefined;
  onChange(categories: string[]): void;
}

export type CategoryEditor = ReturnType<typeof useCategoryEditor>;

/** The event categories to choose from, and the name of a new one while it is typed. */
export function useCategoryEditor({ value, error, onChange }: CategoriesField) {
  const t = useTranslate();
  const [typedName, setTypedName] = useState('');
  // An unchecked category stays listed, so that it can be checked again.
  const [listedCategories, setListedCategories] = useState<readonly string[]>(DEFAULT_EVENT_CATEGORIES);
  const categories = [...new Set([...listedCategories, ...value])];
  const options = categories.map((category) => ({ value: category, label: describeEventCategory(t, category) }));

  function changeSelection(selectedCategories: string[]): void {
    setListedCategories(categories);
    onChange(selectedCategories);
  }

  function addTypedCategory(): void {
    const name = typedName.trim();
    setTypedName('');
    if (name === '') return;
    const category = options.find(({ label }) => label.toLowerCase() === name.toLowerCase())?.value ?? name;
    if (!value.includes(category)) onChange([...value, category]);
  }

  return {
    selectionProps: { options, value, error, onChange: changeSelection },
    typedName,
    setTypedName,
    addTypedCategory,
  };
}
