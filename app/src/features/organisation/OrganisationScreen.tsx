import { LANGUAGES } from '@patrol/domain/locales/catalogues';
import {
  MODULES,
  type Organisation,
  OrganisationInputSchema,
  OrganisationSchema,
} from '@patrol/domain/schemas/organisation';
import { toLanguageOption } from '../../i18n/language-option.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { CheckboxGroup } from '../../ui/inputs/CheckboxGroup.tsx';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useUserSession } from '../auth/use-session.ts';
import { useRecordEditor } from '../records/use-record-editor.ts';
import { EventCategoriesPanel } from './EventCategoriesPanel.tsx';
import { useCategoryEditor } from './use-category-editor.ts';

function OrganisationForm({ organisation }: { organisation: Organisation }) {
  const t = useTranslate();
  const showToast = useToast();
  const { syncNow } = useUserSession();
  const form = useRecordEditor({
    path: '/organisation',
    schema: OrganisationInputSchema,
    record: organisation,
    async onSaved() {
      // The navigation reads the modules from the profile.
      await syncNow();
      showToast(t('common.saved'));
    },
  });
  const { languages } = form.values;
  const categoryEditor = useCategoryEditor(form.bindField('eventCategories'));
  const hasUnsavedChanges = form.hasUnsavedChanges || categoryEditor.typedName !== '';

  // On a phone, pressing a button does not blur the field of the new category.
  function submitForm(): Promise<void> {
    categoryEditor.addTypedCategory();
    return form.submitForm();
  }

  return (
    <FormBody form={{ ...form, hasUnsavedChanges, submitForm }}>
      <TextInput
        label={t('settings.organisationName')}
        hint={t('settings.organisationNameHint')}
        {...form.bindField('name')}
      />
      <Panel title={t('settings.modules')}>
        <CheckboxGroup
          label={t('settings.modules')}
          hint={t('settings.modulesHint')}
          options={MODULES.map((value) => ({
            value,
            label: t(`settings.module.${value}`),
            hint: t(`settings.moduleHint.${value}`),
          }))}
          {...form.bindField('modules')}
        />
      </Panel>
      <Panel title={t('settings.languages')}>
        <CheckboxGroup
          label={t('settings.languages')}
          hint={t('settings.languagesHint')}
          options={LANGUAGES.map(toLanguageOption)}
          {...form.bindField('languages')}
        />
        {languages.length > 1 && (
          <ChipInput
            label={t('settings.defaultLanguage')}
            hint={t('settings.defaultLanguageHint')}
            options={LANGUAGES.filter((language) => languages.includes(language)).map(toLanguageOption)}
            value={languages[0]}
            onChange={(language) => form.setFieldValue('languages', [...new Set([language, ...languages])])}
          />
        )}
      </Panel>
      <EventCategoriesPanel editor={categoryEditor} />
    </FormBody>
  );
}

export function OrganisationScreen() {
  const t = useTranslate();
  useScreenTitle(t('navigation.organisation'));
  return (
    <QueryView query={useApiQuery('/organisation', OrganisationSchema)}>
      {(organisation) => <OrganisationForm organisation={organisation} />}
    </QueryView>
  );
}
