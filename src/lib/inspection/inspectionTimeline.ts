import { INSPECTION_STEPS } from '@/constants/inspection';
import type { InspectionRequest, InspectionStatus } from '@/types/api';

export interface TimelineStep {
  status: InspectionStatus;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
  reachedAt: string | null;
  /** Each new appointment that was set during this step, oldest first. */
  rescheduledAppointments: string[];
}

/** The main path, with the cancellation, if any, after the last step that was reached. */
export function buildTimeline(inspection: InspectionRequest): TimelineStep[] {
  const steps = INSPECTION_STEPS.map((status) => buildStep(inspection, status));
  if (inspection.status !== 'cancelled') return steps;
  return [
    ...steps.filter((step) => step.reachedAt),
    buildStep(inspection, 'cancelled'),
    ...steps.filter((step) => !step.reachedAt),
  ];
}

function buildStep(inspection: InspectionRequest, status: InspectionStatus): TimelineStep {
  const { history } = inspection;
  const reachedAt = history.find((entry) => entry.status === status)?.at ?? null;
  const rescheduledAppointments = history.flatMap((entry, index) => {
    const previousAppointment = history[index - 1]?.confirmedAt;
    const isChanged = previousAppointment && previousAppointment !== entry.confirmedAt;
    return entry.status === status && isChanged && entry.confirmedAt ? [entry.confirmedAt] : [];
  });
  const state = reachedAt ? getReachedState(inspection, status) : 'upcoming';
  return { status, state, reachedAt, rescheduledAppointments };
}

function getReachedState(
  inspection: InspectionRequest,
  status: InspectionStatus,
): TimelineStep['state'] {
  if (status === 'cancelled') return 'cancelled';
  return inspection.isOpen && inspection.status === status ? 'current' : 'done';
}
