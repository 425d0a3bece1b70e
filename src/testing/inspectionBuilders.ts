import { INSPECTION_STEPS } from '@/constants/inspection';

import { buildListing, buildUser } from './builders';

/** 01:00 on Sunday 10 January in Riyadh, while it is still 9 January in UTC. */
export const CURRENT_TIME = Date.parse('2027-01-09T22:00:00Z');
/** 09:30 on Monday 11 January in Riyadh. */
const APPOINTMENT = '2027-01-11T09:30:00+03:00';

export function buildHistoryEntry(status, overrides = {}) {
  const confirmedAt = ['submitted', 'cancelled'].includes(status) ? null : APPOINTMENT;
  return { status, at: '2027-01-09T14:05:00+03:00', byId: null, confirmedAt, ...overrides };
}

/** A request that reached `status` by the shortest path. */
export function buildInspection(status = 'submitted', overrides = {}) {
  const reachedStatuses =
    status === 'cancelled'
      ? ['submitted', status]
      : INSPECTION_STEPS.slice(0, INSPECTION_STEPS.indexOf(status) + 1);
  const history = reachedStatuses.map((reachedStatus) => buildHistoryEntry(reachedStatus));
  const listing = overrides.listing ?? buildListing();
  const requester = overrides.requester ?? buildUser();
  const hasReport = status === 'report_ready';
  return {
    id: crypto.randomUUID(),
    listingId: listing.id,
    listing,
    requesterId: requester.id,
    requester,
    preferredDate: '2027-01-11',
    slot: 'morning',
    contactPhone: '+966501234567',
    notes: '',
    status,
    isOpen: !['report_ready', 'cancelled'].includes(status),
    canRequesterCancel: ['submitted', 'confirmed'].includes(status),
    confirmedAt: history.at(-1).confirmedAt,
    isDateProposed: false,
    engineerName: reachedStatuses.includes('assigned') ? 'Khalid Al Harbi' : '',
    reportUrl: hasReport ? 'https://api.laqta.test/report.pdf?token=first' : null,
    reportSizeBytes: hasReport ? 2_400_000 : null,
    cancelledBy: status === 'cancelled' ? 'requester' : null,
    cancellationReason: '',
    history,
    createdAt: history[0].at,
    updatedAt: history.at(-1).at,
    ...overrides,
  };
}
