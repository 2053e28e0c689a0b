import { getFirstSegment } from './timerSegment';

// Timestamps without an offset are local, so these cases hold in every time zone.
test.each([
  [
    'rounds to the nearest minute',
    '2026-03-10T09:00:00',
    '2026-03-10T10:24:31',
    85,
  ],
  [
    'offers at least one minute',
    '2026-03-10T09:00:00',
    '2026-03-10T09:00:05',
    1,
  ],
  [
    'offers one minute after the clock was set back',
    '2026-03-10T09:00:00',
    '1970-01-01T00:00:00',
    1,
  ],
  [
    'offers no second day for seconds past midnight',
    '2026-03-10T23:00:00',
    '2026-03-11T00:00:20',
    60,
  ],
])('%s', (_name, startedAt, stoppedAt, minutes) => {
  expect(getFirstSegment(startedAt, stoppedAt)).toEqual({
    date: '2026-03-10',
    minutes,
    nextStartedAt: null,
  });
});

test('ends the first of several days at local midnight', () => {
  expect(getFirstSegment('2026-03-10T00:00:00', '2026-03-13T08:00:00')).toEqual(
    {
      date: '2026-03-10',
      minutes: 1440,
      nextStartedAt: new Date('2026-03-11T00:00:00').toISOString(),
    },
  );
});
