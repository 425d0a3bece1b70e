import { buildHistoryEntry, buildInspection } from '@/testing/inspectionBuilders';

import { buildTimeline } from '../inspectionTimeline';

it.each([
  ['submitted', ['current', 'upcoming', 'upcoming', 'upcoming', 'upcoming']],
  ['assigned', ['done', 'done', 'current', 'upcoming', 'upcoming']],
  ['report_ready', ['done', 'done', 'done', 'done', 'done']],
  ['cancelled', ['done', 'cancelled', 'upcoming', 'upcoming', 'upcoming', 'upcoming']],
])('gives the steps of a %s request their states', (status, expectedStates) => {
  const steps = buildTimeline(buildInspection(status));

  expect(steps.map((step) => step.state)).toEqual(expectedStates);
});

it('lists a reschedule under its step, which keeps the time it was reached', () => {
  const inspection = buildInspection('confirmed');
  const confirmedAt = '2027-01-15T16:00:00+03:00';
  inspection.history.push(
    buildHistoryEntry('confirmed', { at: '2027-01-10T08:00:00+03:00', confirmedAt }),
  );

  expect(buildTimeline(inspection)[1]).toMatchObject({
    reachedAt: inspection.history[1].at,
    rescheduledAppointments: [confirmedAt],
  });
});

it('does not list a change of engineer as a reschedule', () => {
  const inspection = buildInspection('assigned');
  inspection.history.push(buildHistoryEntry('assigned'));

  expect(buildTimeline(inspection)[2].rescheduledAppointments).toEqual([]);
});
