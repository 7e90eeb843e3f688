import { MAX_NAME_LENGTH } from '@patrol/domain/limits';
import { describeEventCategory } from '@patrol/domain/locales/describe';
import { DEFAULT_EVENT_CATEGORIES } from '@patrol/domain/schemas/organisation';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { CheckboxGroup } from '../../ui/inputs/CheckboxGroup.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';

interface EventCategoriesPanelProps {
  value: string[];
  error: string | undefined;
  onChange(categories: string[]): void;
}

export function EventCategoriesPanel({ value, error, onChange }: EventCategoriesPanelProps) {
  const t = useTranslate();
  const [text, setText] = useState('');
  // An unchecked category stays listed, so that it can be checked again.
  const [listedCategories, setListedCategories] = useState<readonly string[]>(DEFAULT_EVENT_CATEGORIES);
  const categories = [...new Set([...listedCategories, ...value])];
  const options = categories.map((category) => ({ value: category, label: describeEventCategory(t, category) }));

  function changeSelection(selectedCategories: string[]) {
    setListedCategories(categories);
    onChange(selectedCategories);
  }

  function addCategory() {
    const name = text.trim();
    if (name === '') return;
    const category = options.find(({ label }) => label.toLowerCase() === name.toLowerCase())?.value ?? name;
    if (!value.includes(category)) onChange([...value, category]);
    setText('');
  }

  return (
    <Panel title={t('settings.eventCategories')}>
      <CheckboxGroup
        label={t('settings.eventCategories')}
        hint={t('settings.eventCategoriesHint')}
        options={options}
        value={value}
        error={error}
        onChange={changeSelection}
      />
      <TextInput
        label={t('settings.newCategory')}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChange={setText}
        onSubmitEditing={addCategory}
        onBlur={addCategory}
        trailing={<IconButton icon="plus" label={t('settings.addCategory')} onPress={addCategory} />}
      />
    </Panel>
  );
}
