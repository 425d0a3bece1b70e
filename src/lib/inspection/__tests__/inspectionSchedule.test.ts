import { buildInspection, CURRENT_TIME } from '@/testing/inspectionBuilders';

import { getRiyadhDay, isOverdue, suggestAppointment } from '../inspectionSchedule';

beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [30, '2027-02-09'],
])('counts %i days from the date in Riyadh', (daysAhead, expectedDay) => {
  expect(getRiyadhDay(daysAhead)).toBe(expectedDay);
});

it("suggests the preferred date at the slot's default time", () => {
  const inspection = buildInspection('submitted', { preferredDate: '2027-01-20', slot: 'evening' });

  expect(suggestAppointment(inspection)).toEqual({ day: '2027-01-20', time: '16:00' });
});

it('suggests tomorrow once the preferred date has passed', () => {
  const inspection = buildInspection('submitted', { preferredDate: '2027-01-08' });

  expect(suggestAppointment(inspection).day).toBe('2027-01-11');
});

it('suggests the current appointment in Riyadh time', () => {
  const inspection = buildInspection('confirmed', { confirmedAt: '2027-01-14T21:30:00Z' });

  expect(suggestAppointment(inspection)).toEqual({ day: '2027-01-15', time: '00:30' });
});

it.each([
  ['submitted', { preferredDate: '2027-01-09' }, true],
  ['submitted', { preferredDate: '2027-01-10' }, false],
  ['confirmed', { preferredDate: '2027-01-09' }, false],
  ['assigned', { confirmedAt: '2027-01-09T20:59:00Z' }, true],
  ['inspected', { confirmedAt: '2027-01-09T06:00:00Z' }, false],
])('isOverdue for %s with %j is %s', (status, overrides, expected) => {
  expect(isOverdue(buildInspection(status, overrides))).toBe(expected);
});
