import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { InspectionRequest } from '@/types/api';

interface InspectionFormatters {
  /** "Sunday 10 January" */
  formatDay(instant: string): string;
  /** "Sunday 10 January, 9:30 AM" */
  formatAppointment(instant: string): string;
  /** "10 January 2027, 9:30 AM" */
  formatTimestamp(instant: string): string;
  /** "Sunday 10 January, Morning" */
  formatPreference(inspection: InspectionRequest): string;
}

export function useInspectionFormatters(): InspectionFormatters {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const formatDay = (instant: string): string => formatDate(instant, 'EEEE d MMMM');
  const joinDayAndTime = (day: string, time: string): string =>
    t('inspection.schedule', { day, time });

  return {
    formatDay,
    formatAppointment: (instant) => joinDayAndTime(formatDay(instant), formatTime(instant)),
    formatTimestamp: (instant) => joinDayAndTime(formatDate(instant), formatTime(instant)),
    formatPreference: ({ preferredDate, slot }) =>
      joinDayAndTime(formatDay(preferredDate), t(`inspection.slot.${slot}`)),
  };
}
