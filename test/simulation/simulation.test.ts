import { randomInt } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import { test } from 'vitest';
import { setUpServer } from '../../server/test/support/set-up-server.ts';
import { runSchedule } from './run-schedule.ts';
import { scheduleArbitrary } from './schedule.ts';
import { createSimulatedAgency } from './simulated-agency.ts';

const TIMEOUT_MS_PER_SCHEDULE = 10_000;

function readIntegerVariable(name: string, defaultValue: number) {
  const text = process.env[name] ?? String(defaultValue);
  return Number(v.parse(v.pipe(v.string(), v.digits(`${name} must be an integer, received ${text}`)), text));
}

const seed = readIntegerVariable('SIMULATION_SEED', randomInt(2 ** 31));
const scheduleCount = readIntegerVariable('SIMULATION_SCHEDULE_COUNT', 40);
const server = await setUpServer();

test(
  'once the faults stop, every outbox is flushed and each confirmed record is stored exactly once',
  { timeout: scheduleCount * TIMEOUT_MS_PER_SCHEDULE },
  async () => {
    process.stdout.write(`SIMULATION_SEED=${seed} SIMULATION_SCHEDULE_COUNT=${scheduleCount}\n`);
    server.clock.setTime('2027-01-04T18:00:00Z');
    const counts = new Map<string, number>();
    const incrementCount = (name: string, amount = 1) => counts.set(name, (counts.get(name) ?? 0) + amount);
    const simulation = { server, agency: await createSimulatedAgency(server), incrementCount };

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (schedule) => runSchedule(simulation, schedule)),
      // Shrinking would run hundreds of further schedules, and a timeout would hide the failure.
      { seed, numRuns: scheduleCount, unbiased: true, endOnFailure: true },
    );

    process.stdout.write(
      `${[...counts]
        .map(([name, count]) => `${name}: ${count}`)
        .sort()
        .join(', ')}\n`,
    );
  },
);
