import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { buildTimeline, type TimelineStep } from '@/lib/inspection/inspectionTimeline';
import type { InspectionRequest } from '@/types/api';

import { TimelineRail } from './TimelineRail';

const TITLE_COLORS = {
  done: 'foreground',
  current: 'primary',
  upcoming: 'muted',
  cancelled: 'danger',
} as const;

export function InspectionTimeline({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const steps = buildTimeline(inspection);
  return (
    <Card title={t('inspection.timeline.title')}>
      <View role="list">
        {steps.map((step, index) => {
          const nextState = steps[index + 1]?.state;
          return (
            <View key={step.status} role="listitem" className="flex-row gap-3">
              <TimelineRail state={step.state} nextState={nextState} />
              <View className={clsx('flex-1', nextState && 'pb-4')}>
                <StepSummary step={step} />
                {step.status === inspection.status && <StatusExplanation inspection={inspection} />}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

function StepSummary({ step }: { step: TimelineStep }) {
  const { t } = useTranslation();
  const { formatAppointment, formatTimestamp } = useInspectionFormatters();
  const title = t(`inspection.status.${step.status}`);
  return (
    <>
      <View className="min-h-7 justify-center">
        <Text
          aria-label={`${title}: ${t(`inspection.timeline.state.${step.state}`)}`}
          variant="row"
          weight={step.reachedAt ? 'semibold' : 'regular'}
          color={TITLE_COLORS[step.state]}
        >
          {title}
        </Text>
      </View>
      {step.reachedAt && (
        <Text variant="caption" color="muted">
          {formatTimestamp(step.reachedAt)}
        </Text>
      )}
      {step.rescheduledAppointments.map((appointment, index) => (
        <Text key={index} variant="caption" weight="medium" color="warning">
          {t('inspection.timeline.rescheduled', { appointment: formatAppointment(appointment) })}
        </Text>
      ))}
    </>
  );
}

/** Why the request was cancelled or, for its requester, what happens next. */
function StatusExplanation({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { status, cancelledBy, cancellationReason, requesterId } = inspection;
  const isRequester = useSignedInUser()?.id === requesterId;

  if (cancelledBy) {
    const actor = isRequester && cancelledBy === 'requester' ? 'viewer' : cancelledBy;
    return (
      <View className="mt-2 rounded-xl bg-danger-tint px-3 py-2">
        <Text variant="chip">{t(`inspection.timeline.cancelledBy.${actor}`)}</Text>
        {cancellationReason ? (
          <UserText variant="chip" weight="regular">
            {cancellationReason}
          </UserText>
        ) : null}
      </View>
    );
  }
  if (!isRequester || status === 'report_ready' || status === 'cancelled') return null;
  return (
    <Text variant="chip" weight="regular" className="mt-1">
      {t(`inspection.timeline.hint.${status}`)}
    </Text>
  );
}
