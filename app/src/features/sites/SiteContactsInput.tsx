import { MAX_CONTACT_COUNT, type SiteInputSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import type { RecordForm } from '../records/use-record-form.ts';

export function SiteContactsInput({ form }: { form: RecordForm<typeof SiteInputSchema> }) {
  const t = useTranslate();
  const { contacts = [] } = form.values;
  const addContact = () => form.setFieldValue('contacts', [...contacts, { name: '', phone: '' }]);

  function removeContact(removedIndex: number): void {
    const remainingContacts = contacts.filter((_contact, index) => index !== removedIndex);
    form.setFieldValue('contacts', remainingContacts);
  }

  return (
    <>
      {contacts.map((_contact, index) => (
        <Row key={index} align="flex-end" gap="none">
          <Row fill wrap align="flex-start">
            <TextInput
              label={t('records.site.contactName', { number: index + 1 })}
              isInline
              {...form.bindField(`contacts.${index}.name`)}
            />
            <TextInput
              label={t('records.site.contactPhone', { number: index + 1 })}
              isInline
              inputMode="tel"
              {...form.bindField(`contacts.${index}.phone`)}
            />
          </Row>
          <IconButton
            icon="close"
            label={t('records.site.removeContact', { number: index + 1 })}
            onPress={() => removeContact(index)}
          />
        </Row>
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button icon="plus" label={t('records.site.addContact')} onPress={addContact} />
      )}
    </>
  );
}
