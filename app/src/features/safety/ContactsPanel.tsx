import type { Site } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { usePhoneCall } from '../../ui/use-phone-call.ts';

export function ContactsPanel({ contacts }: Pick<Site, 'contacts'>) {
  const t = useTranslate();
  const callPhone = usePhoneCall();
  if (contacts.length === 0) return null;
  return (
    <Panel title={t('safety.briefing.contacts')} isFlush>
      {contacts.map(({ name, phone }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={phone}
          trailing={<Icon name="phone" color="info" />}
          onPress={() => void callPhone(phone)}
        />
      ))}
    </Panel>
  );
}

/** The site's emergency number, followed by its contacts. */
export function SiteContactsPanel({ site: { emergencyPhone, contacts } }: { site: Site }) {
  const t = useTranslate();
  const emergencyContacts =
    emergencyPhone === null ? [] : [{ name: t('safety.briefing.emergencyNumber'), phone: emergencyPhone }];
  return <ContactsPanel contacts={[...emergencyContacts, ...contacts]} />;
}
