import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { fromLocalDateTime, isTimeZone, toLocalDateTime } from '../src/rules/site-time.ts';
import { toInstant } from '../src/rules/time.ts';

const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Chatham'];

/** Every quarter of an hour from 26 h before to 26 h after both of the zone's changes in 2025. */
function listTimesAroundChanges(timezone) {
  const findNextChange = (zoned) => zoned.getTimeZoneTransition('next');
  const firstChange = findNextChange(Temporal.PlainDate.from('2025-01-01').toZonedDateTime(timezone));
  const durations = Array.from({ length: 209 }, (_, index) => ({ minutes: (index - 104) * 15 }));
  return [firstChange, findNextChange(firstChange)].flatMap((change) =>
    durations.map((duration) => ({ zoned: change.add(duration), wallClock: change.toPlainDateTime().add(duration) })),
  );
}

function splitDateTime(dateTime) {
  return { date: dateTime.toPlainDate().toString(), time: dateTime.toPlainTime().toString({ smallestUnit: 'minute' }) };
}

test.each(TIME_ZONES)('toLocalDateTime agrees with Temporal around the daylight saving changes of %s', (timezone) => {
  for (const { zoned } of listTimesAroundChanges(timezone)) {
    expect(toLocalDateTime(toInstant(zoned.epochMilliseconds), timezone)).toEqual(splitDateTime(zoned));
  }
});

test.each(TIME_ZONES)('fromLocalDateTime agrees with Temporal on the skipped and repeated times of %s', (timezone) => {
  for (const { wallClock } of listTimesAroundChanges(timezone)) {
    const expectedInstant = toInstant(wallClock.toZonedDateTime(timezone).epochMilliseconds);
    expect(fromLocalDateTime(splitDateTime(wallClock), timezone)).toBe(expectedInstant);
  }
});

test.each(['UTC', 'Europe/Berlin', 'America/Port-au-Prince', 'Etc/GMT+1'])('%s is a time zone', (timezone) => {
  expect(isTimeZone(timezone)).toBe(true);
});

test.each(['', 'CET', '+01:00', 'Europe/Atlantis'])('"%s" is not a time zone', (timezone) => {
  expect(isTimeZone(timezone)).toBe(false);
});
