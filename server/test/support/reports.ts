import { addMinutes } from '@patrol/domain/rules/time';
import { type Agency, createAgency, createUser } from './agency.ts';
import { buildEnd, buildPass, buildStart } from './operations.ts';
import { buildTimes } from './roster.ts';
import type { TestServer } from './test-server.ts';

/** The date of the shifts that `createReportAgency` plans by default. It is in the past. */
export const REPORT_DATE = '2026-06-10';

export function getReportPath(type: string, parameters = {}) {
  return `/reports/${type}?${new URLSearchParams({ from: REPORT_DATE, to: REPORT_DATE, ...parameters })}`;
}

/** A shift in Berlin time that ends at 06:00 on the day after `date`. */
export function createNightShift(agency: Agency, { date = REPORT_DATE, time = '18:00', ...values } = {}) {
  return agency.createShift({ ...buildTimes(date, time, '06:00'), ...values });
}

/** The first passes of a route that repeats every 120 min and allows 40: `onTimeCount` on time, then `lateCount` late. */
export function buildRoundPasses(shift, checkpoints, { onTimeCount, lateCount }) {
  return Array.from({ length: onTimeCount + lateCount }, (_, index) => {
    const minutes = Math.floor(index / checkpoints.length) * 120 + (index < onTimeCount ? 5 : 45);
    return buildPass(shift, checkpoints[index % checkpoints.length], {
      scannedAt: addMinutes(shift.plannedStart, minutes),
    });
  });
}

/** An agency with a client viewer, whose guard passed 2 of 3 checkpoints in an ended shift on REPORT_DATE. */
export async function createReportAgency(server: TestServer, options = {}) {
  const agency = await createAgency(server, options);
  const { admin, guard, client, site, checkpoints } = agency;
  const shift = await createNightShift(agency);
  await guard.syncOperations(
    buildStart(shift),
    buildPass(shift, checkpoints[0]),
    buildPass(shift, checkpoints[1]),
    buildEnd(shift),
  );
  const viewer = await createUser(server, admin, { name: 'Carla Client', role: 'client', clientId: client.id });
  const shareInput = {
    clientId: client.id,
    type: 'compliance',
    siteIds: [site.id],
    from: REPORT_DATE,
    to: REPORT_DATE,
  };
  const createShare = (values = {}) => admin.post('/report-shares', { ...shareInput, ...values });
  return { ...agency, shift, viewer, shareInput, createShare };
}
