import { expect, it } from 'vitest';
import { calculateProgressPercent } from './progress';

it.each([
  [300, 10, 50],
  [900, 10, 100],
  [0, 10, 0],
  [300, null, null],
])(
  'gives %d minutes of %s hours as %s percent',
  (minutes, plannedHours, expected) => {
    expect(calculateProgressPercent(minutes, plannedHours)).toBe(expected);
  },
);
