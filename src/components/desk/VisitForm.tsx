import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useUpdateInspection } from '@/hooks/inspection/useInspectionMutations';
import { isFutureInstant } from '@/lib/inspection/inspectionSchedule';
import type { InspectionRequest } from '@/types/api';

export function VisitForm({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useUpdateInspection(inspection.id);
  const { formatAppointment } = useInspectionFormatters();
  const { confirmedAt } = inspection;

  return (
    <>
      <Text color="muted">{t('inspection.desk.visitHint')}</Text>
      <OnlineButton
        icon={ClipboardCheck}
        label={t('inspection.desk.markInspected')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('inspection.desk.visitConfirmTitle')}
        message={t('inspection.desk.visitConfirmMessage')}
        confirmLabel={t('inspection.desk.visitConfirm')}
        confirmVariant="primary"
        isPending={isPending}
        onConfirm={() => mutate({ status: 'inspected' })}
        onClose={() => setIsConfirming(false)}
      >
        {confirmedAt && isFutureInstant(confirmedAt) ? (
          <Text role="alert" weight="medium" color="warning">
            {t('inspection.desk.visitAheadWarning', {
              appointment: formatAppointment(confirmedAt),
            })}
          </Text>
        ) : null}
      </ConfirmSheet>
    </>
  );
}
