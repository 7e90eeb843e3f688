import { MAX_PAGE_SIZE } from '@patrol/domain/limits';
import { addDays } from '@patrol/domain/rules/time';
import { REPORT_TYPES } from '@patrol/domain/schemas/reports';
import type { PopulatedAgency } from './populated-agency.ts';
import { callRoute, loadApiDescription } from './route-client.ts';
import { buildValidRequest } from './valid-requests.ts';

/** Calls every GET route and every form of report, and returns the calls that answer with a server error. */
export async function findFailingReads(agency: PopulatedAgency) {
  const { server, admin, guard, now } = agency;
  const period = { ...agency.period, to: addDays(now, 360).slice(0, 10) };
  const calls = REPORT_TYPES.flatMap((type) =>
    ['json', 'csv', 'pdf'].map((format) => ['GET /reports/{type}', { params: { type }, query: { ...period, format } }]),
  );
  for (const route of Object.keys((await loadApiDescription(server)).routes)) {
    if (!route.startsWith('GET')) continue;
    const { params, query } = await buildValidRequest(agency, route, admin);
    calls.push([route, { params, query: { ...query, limit: MAX_PAGE_SIZE } }]);
  }

  const failingCalls = [];
  for (const [route, request] of calls) {
    const { status } = await callRoute(server, route === 'GET /guard-cache' ? guard : admin, route, request);
    if (status >= 500) failingCalls.push([route, request]);
  }
  return failingCalls;
}
