import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { setUpServer } from '../../server/test/support/set-up-server.ts';
import { runSchedule } from './run-schedule.ts';
import { scheduleArbitrary } from './schedule.ts';
import { createSimulatedAgency } from './simulated-agency.ts';

const TIMEOUT_MS_PER_SCHEDULE = 30_000;

function readIntegerVariable(name: string, defaultValue: number) {
  const text = process.env[name] ?? String(defaultValue);
  return Number(v.parse(v.pipe(v.string(), v.digits(`${name} must be an integer, received ${text}`)), text));
}

const seed = readIntegerVariable('SIMULATION_SEED', 1);
const scheduleCount = readIntegerVariable('SIMULATION_SCHEDULE_COUNT', 40);
const server = await setUpServer();

test(
  'once the faults stop, every outbox is flushed and each confirmed record is stored exactly once',
  { timeout: scheduleCount * TIMEOUT_MS_PER_SCHEDULE },
  async () => {
    process.stdout.write(`SIMULATION_SEED=${seed} SIMULATION_SCHEDULE_COUNT=${scheduleCount}\n`);
    const agency = await createSimulatedAgency(server);
    const confirmedTypes = new Set<string>();

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        for (const { type } of await runSchedule({ server, agency }, schedule)) confirmedTypes.add(type);
      }),
      // Shrinking would run hundreds of further schedules, and a timeout would hide the failure.
      { seed, numRuns: scheduleCount, unbiased: true, endOnFailure: true },
    );

    expect([...confirmedTypes].sort()).toEqual(['end', 'event', 'message', 'pass', 'sos', 'start']);
  },
);
