import { expect, it } from 'vitest';
import { UNITS } from '@/i18n/units';
import { getScaleBar } from './scaleBar';

it.each([
  [100, 'metric', 5, 'km', 50],
  [4, 'metric', 200, 'm', 50],
  [40, 'imperial', 2, 'mi', 80.47],
  [1, 'imperial', 200, 'ft', 60.96],
])(
  'shows %d m per point in %s units as %d %s',
  (metresPerPoint, system, value, symbol, widthPt) => {
    expect(getScaleBar(metresPerPoint, UNITS[system])).toEqual({
      value,
      symbol,
      widthPt: expect.closeTo(widthPt),
    });
  },
);
