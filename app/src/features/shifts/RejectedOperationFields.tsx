import { describeErrorCode, describeEventCategory } from '@patrol/domain/locales/describe';
import { formatCoordinates } from '@patrol/domain/locales/format';
import type { Translate } from '@patrol/domain/locales/translate';
import { InstantSchema } from '@patrol/domain/schemas/primitives';
import { OPERATION_TYPES, type RejectedOperation } from '@patrol/domain/schemas/sync';
import * as v from 'valibot';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface RejectedOperationFieldsProps {
  operation: RejectedOperation;
  /** Undefined for an operation without a site, whose times are shown in the device's time zone. */
  timezone: string | undefined;
  siteName?: string;
  checkpoints?: { id: string; name: string }[];
}

// The content was rejected, so any field may be missing or of the wrong type.
const ContentSchema = v.pipe(v.string(), v.parseJson(), v.object({ payload: v.record(v.string(), v.unknown()) }));
const TIME_FIELDS = ['occurredAt', 'scannedAt', 'createdAt', 'sentAt'];
const TEXT_FIELDS = ['visitorName', 'text', 'body', 'note', 'reason', 'handoverNote'];

function parsePayload(content: string) {
  const result = v.safeParse(ContentSchema, content);
  const payload = result.success ? result.output.payload : {};
  const { checkpointId, category, lat, lng } = payload;
  return {
    checkpointId,
    category: typeof category === 'string' ? category : null,
    occurredAt: TIME_FIELDS.map((field) => payload[field]).find((value) => v.is(InstantSchema, value)),
    text: TEXT_FIELDS.map((field) => payload[field])
      .filter((value) => typeof value === 'string')
      .join('\n'),
    coordinates: typeof lat === 'number' && typeof lng === 'number' ? formatCoordinates({ lat, lng }) : null,
  };
}

function describeOperationType(t: Translate, type: string | null): string {
  const knownType = OPERATION_TYPES.find((candidate) => candidate === type);
  return t(knownType === undefined ? 'shifts.rejected.unknownType' : `operations.${knownType}`);
}

export function RejectedOperationFields({ operation, timezone, siteName, checkpoints }: RejectedOperationFieldsProps) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { checkpointId, category, occurredAt, text, coordinates } = parsePayload(operation.content);
  return (
    <Column gap="xs">
      <Text variant="strong">{describeOperationType(t, operation.type)}</Text>
      <Text color="danger">{describeErrorCode(t, operation.code)}</Text>
      <DetailRow label={t('common.guard')}>{operation.userName}</DetailRow>
      <DetailRow label={t('common.site')}>{siteName}</DetailRow>
      <DetailRow label={t('common.checkpoint')}>{checkpoints?.find(({ id }) => id === checkpointId)?.name}</DetailRow>
      <DetailRow label={t('shifts.rejected.category')}>{category && describeEventCategory(t, category)}</DetailRow>
      <DetailRow label={t('shifts.rejected.text')}>{text}</DetailRow>
      <DetailRow label={t('shifts.rejected.recorded')}>{occurredAt && formatDateTime(occurredAt, timezone)}</DetailRow>
      <DetailRow label={t('shifts.received')}>{formatDateTime(operation.receivedAt, timezone)}</DetailRow>
      <DetailRow label={t('map.location')}>{coordinates}</DetailRow>
    </Column>
  );
}
