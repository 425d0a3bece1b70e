import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DetailTable } from '@/components/ui/DetailTable';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { formatPhone } from '@/lib/phone';
import type { InspectionRequest } from '@/types/api';

export function RequestDetailsCard({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { formatDay } = useInspectionFormatters();
  const { preferredDate, slot, contactPhone, notes } = inspection;
  return (
    <Card title={t('inspection.details.title')}>
      <DetailTable
        rows={[
          { label: t('inspection.request.date'), value: formatDay(preferredDate) },
          { label: t('inspection.request.slot'), value: t(`inspection.slot.${slot}`) },
          {
            label: t('inspection.request.phone'),
            value: contactPhone && formatPhone(contactPhone),
          },
        ]}
      />
      {notes ? (
        <View className="gap-0.5 rounded-xl bg-field p-3">
          <Text variant="caption" color="muted">
            {t('inspection.details.notes')}
          </Text>
          <UserText selectable>{notes}</UserText>
        </View>
      ) : null}
    </Card>
  );
}
