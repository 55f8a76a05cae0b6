import { DAY_MS } from '@fellglow/core/time/durations';
import { expect, test } from 'vitest';
import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { describeEntitlement } from './describeEntitlement';

const trialStart = Date.parse('2027-10-21T21:40:00Z');
const t = i18n.getFixedT('en', 'paywall');
const format = createFormatter({ language: 'en', units: 'metric', zone: 'UTC' });

test.each([
  { status: 'trial', endDay: 14, day: 0.01, expected: '14 days of your trial are left.' },
  { status: 'trial', endDay: 14, day: 13, expected: '1 day of your trial is left.' },
  { status: 'trial', endDay: 14, day: 13.5, expected: 'Your trial ends at 21:40.' },
  { status: 'expired', endDay: 14, day: 15, expected: 'Your 14-day trial has ended.' },
  { status: 'active', endDay: 366, day: 15, expected: 'Everything is unlocked until 21 Oct 2028.' },
  { status: 'expired', endDay: 366, day: 400, expected: 'Your subscription has ended.' },
])('$status on day $day reads $expected', ({ status, endDay, day, expected }) => {
  const entitlement = { status, trialStart, expiresAt: trialStart + endDay * DAY_MS };
  const nowMs = trialStart + day * DAY_MS;
  expect(describeEntitlement(entitlement, { t, format, nowMs })).toBe(expected);
});
