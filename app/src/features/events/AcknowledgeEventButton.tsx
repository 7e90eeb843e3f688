import { EventDetailSchema } from '@patrol/domain/schemas/events';
import { useApi } from '../../queries/use-queries.ts';
import { AcknowledgeButton } from '../handling/AcknowledgeButton.tsx';

export function AcknowledgeEventButton({ eventId, isPrimary }: { eventId: string; isPrimary: boolean }) {
  const api = useApi();
  const sendRequest = () => api.patch(`/events/${eventId}`, EventDetailSchema, { status: 'acknowledged' });
  return <AcknowledgeButton sendRequest={sendRequest} isPrimary={isPrimary} />;
}
