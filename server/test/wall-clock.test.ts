import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import { addSeconds } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { readWallClock } from '../src/wall-clock.ts';

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  'the cached wall clock agrees with toLocalDateTime throughout a year in %s',
  (timezone) => {
    const instants = Array.from({ length: 3200 }, (_, index) => addSeconds('2026-01-01T00:00:00Z', index * 9973));

    expect(instants.map((instant) => readWallClock(instant, timezone))).toEqual(
      instants.map((instant) => toLocalDateTime(instant, timezone)),
    );
  },
);
