import { AlertSchema } from '@patrol/domain/schemas/alerts';
import { useApi } from '../../queries/use-queries.ts';
import { AcknowledgeButton } from '../handling/AcknowledgeButton.tsx';

export function AcknowledgeAlertButton({ alertId, isPrimary }: { alertId: string; isPrimary: boolean }) {
  const api = useApi();
  const sendRequest = () => api.post(`/alerts/${alertId}/acknowledge`, AlertSchema, {});
  return <AcknowledgeButton sendRequest={sendRequest} isPrimary={isPrimary} />;
}
