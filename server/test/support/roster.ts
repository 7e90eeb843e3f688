import { toPlannedTimes, toWallClockTimes, WEEKDAYS } from '@patrol/domain/rules/roster';
import { createAgency } from './agency.ts';
import type { TestServer } from './test-server.ts';

export function buildTimes(date, startTime, endTime) {
  return toPlannedTimes({ date, startTime, endTime }, 'Europe/Berlin');
}

export function formatTimes(shift) {
  const { date, startTime, endTime } = toWallClockTimes(shift, shift.timezone);
  return `${date} ${startTime}–${endTime}`;
}

/** An agency at noon on Monday 2027-03-01 in Berlin. Its shift is planned for that day from 18:00 to 02:00. */
export async function createRosterAgency(server: TestServer) {
  server.clock.setTime('2027-03-01T12:00:00+01:00');
  const agency = await createAgency(server, { shift: buildTimes('2027-03-01', '18:00', '02:00') });
  const { supervisor, site, route, guard } = agency;
  const references = { siteId: site.id, routeId: route.id, guardId: guard.user.id };
  const pattern = { date: '2027-03-08', untilDate: '2027-03-10', startTime: '08:30', endTime: '16:30' };
  const getShift = ({ id }) => supervisor.get(`/shifts/${id}`);
  const requestSeries = (values = {}) =>
    supervisor.request('POST', '/shift-series', { ...references, ...pattern, weekdays: WEEKDAYS, ...values });
  return {
    ...agency,
    getShift,
    requestSeries,
    requestShift: (values) => supervisor.request('POST', '/shifts', { ...references, ...values }),
    requestChange: ({ id, version }, values) => supervisor.request('PATCH', `/shifts/${id}`, { version, ...values }),
    requestCancellation: ({ id }, values = {}) => supervisor.request('POST', `/shifts/${id}/cancel`, values),
    requestCorrection: ({ id }, values) =>
      supervisor.request('POST', `/shifts/${id}/correct`, { reason: 'Battery was empty', ...values }),
    /** By default three daily shifts from 2027-03-08, 08:30–16:30. */
    async createSeries(values = {}) {
      const { body } = await requestSeries(values);
      return Promise.all(body.shiftIds.map((id) => getShift({ id })));
    },
    async listWeekShifts(week) {
      const { items } = await supervisor.get(`/roster?week=${week}`);
      return items.flatMap(({ shifts }) => shifts);
    },
    async missShift() {
      server.clock.setTime('2027-03-01T19:01:00+01:00');
      await server.runScheduledJobs();
    },
  };
}
