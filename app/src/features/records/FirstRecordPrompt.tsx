import { RecordMetadataSchema } from '@patrol/domain/schemas/primitives';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { NEW_RECORD_ID } from '../../ui/record-navigation.ts';
import { useProfile } from '../auth/use-session.ts';
import { CLIENTS, getApiPath, SITES } from './collections.ts';

const COLLECTIONS = { client: CLIENTS, site: SITES };

/** Below a required picker, leads an admin to the form of a new record while there is none to pick. */
export function FirstRecordPrompt({ type }: { type: keyof typeof COLLECTIONS }) {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const collection = COLLECTIONS[type];
  const { data: records } = useAllItems(getApiPath(collection), RecordMetadataSchema);
  if (!isAdmin || records?.length !== 0) return null;
  return (
    <Panel tone="warning" title={t(`records.${type}.empty`)} isFlush>
      <LinkRow icon="plus" title={t(`records.${type}.addFirst`)} url={`${collection.basePath}/${NEW_RECORD_ID}`} />
    </Panel>
  );
}
