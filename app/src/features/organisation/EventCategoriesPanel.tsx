import { MAX_NAME_LENGTH } from '@patrol/domain/limits';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { CheckboxGroup } from '../../ui/inputs/CheckboxGroup.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import type { CategoryEditor } from './use-category-editor.ts';

export function EventCategoriesPanel({ editor }: { editor: CategoryEditor }) {
  const t = useTranslate();
  return (
    <Panel title={t('settings.eventCategories')}>
      <CheckboxGroup
        label={t('settings.eventCategories')}
        hint={t('settings.eventCategoriesHint')}
        {...editor.selectionProps}
      />
      <TextInput
        label={t('settings.newCategory')}
        maxLength={MAX_NAME_LENGTH}
        value={editor.typedName}
        onChange={editor.setTypedName}
        onSubmitEditing={editor.addTypedCategory}
        onBlur={editor.addTypedCategory}
        trailing={<IconButton icon="plus" label={t('settings.addCategory')} onPress={editor.addTypedCategory} />}
      />
    </Panel>
  );
}
