import { ReportSchema } from '@patrol/domain/schemas/reports';
import { useQuery } from '@tanstack/react-query';
import { LONG_REQUEST_TIMEOUT_MS } from '../../api/api-client.ts';
import { type QueryParameters, readJson } from '../../api/http-client.ts';
import { useApi } from '../../queries/use-queries.ts';

/** A report with as many rows as a screen lists. A change of `parameters` aborts the server's work on the last one. */
export function useReportQuery(path: string, parameters: QueryParameters, { isEnabled = true } = {}) {
  const api = useApi();
  const query = { ...parameters, truncate: true };
  return useQuery({
    queryKey: ['reports', path, query],
    enabled: isEnabled,
    queryFn: ({ signal }) =>
      api.sendRequest(
        { method: 'GET', path, query, signal, timeoutMs: LONG_REQUEST_TIMEOUT_MS },
        readJson(ReportSchema),
      ),
  });
}
