import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { isScheduled } from '@/lib/inspection/inspectionSchedule';
import type { InspectionRequest } from '@/types/api';

function getAppointmentState(
  inspection: InspectionRequest,
): 'proposed' | 'confirmed' | 'completed' {
  if (inspection.isDateProposed) return 'proposed';
  return isScheduled(inspection) ? 'confirmed' : 'completed';
}

/** The confirmed or proposed date, and the engineer. Renders nothing without an appointment. */
export function AppointmentCard({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { formatAppointment, formatDay } = useInspectionFormatters();
  const { confirmedAt, engineerName, isDateProposed, preferredDate, requesterId, status } =
    inspection;
  const isRequester = useSignedInUser()?.id === requesterId;
  if (!confirmedAt || status === 'cancelled') return null;

  return (
    <View className="gap-3 rounded-2xl border border-gold/30 bg-navy p-4">
      <View accessible className="flex-row items-center gap-3">
        <DateTile instant={confirmedAt} />
        <View className="flex-1">
          <Text variant="chip" color="gold">
            {t(`inspection.appointment.${getAppointmentState(inspection)}`)}
          </Text>
          <Text variant="row" weight="bold" color="on-navy">
            {formatAppointment(confirmedAt)}
          </Text>
        </View>
      </View>
      {isDateProposed && isRequester && (
        <Text variant="chip" weight="regular" color="on-navy-muted">
          {t('inspection.appointment.proposedHint', { day: formatDay(preferredDate) })}
        </Text>
      )}
      {engineerName ? (
        <View accessible className="flex-row items-center gap-2 border-t border-white/15 pt-3">
          <Icon icon={HardHat} size={18} color="gold" />
          <Text color="on-navy-muted">{t('inspection.appointment.engineer')}</Text>
          <UserText weight="semibold" color="on-navy" align="end" className="flex-1">
            {engineerName}
          </UserText>
        </View>
      ) : null}
    </View>
  );
}

function DateTile({ instant }: { instant: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden className="min-h-14 min-w-14 overflow-hidden rounded-xl bg-white/10">
      <View className="bg-gold px-1.5 py-0.5">
        <Text variant="micro" weight="bold" color="navy" align="center">
          {formatDate(instant, t('inspection.tilePattern.month'))}
        </Text>
      </View>
      <View className="grow justify-center">
        <Text variant="price" color="on-navy" align="center">
          {formatDate(instant, 'd')}
        </Text>
      </View>
    </View>
  );
}
