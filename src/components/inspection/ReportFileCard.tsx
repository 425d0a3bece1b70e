import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { BYTES_PER_MEGABYTE } from '@/constants/inspection';
import { useOpenReport } from '@/hooks/inspection/useInspectionReport';
import type { InspectionRequest } from '@/types/api';

export function ReportFileCard({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { openReport, isOpening } = useOpenReport(inspection.id);
  const { reportUrl, reportSizeBytes } = inspection;
  if (!reportUrl || reportSizeBytes === null) return null;

  const megabytes = reportSizeBytes / BYTES_PER_MEGABYTE;
  return (
    <PressableScale
      aria-label={t('inspection.report.open')}
      disabled={isOpening}
      onPress={openReport}
    >
      <View className="flex-row items-center gap-3 rounded-2xl border border-success/40 bg-success-tint p-4">
        <View className="size-12 items-center justify-center rounded-xl bg-success">
          <Icon icon={FileText} size={24} color="on-primary" />
        </View>
        <View className="flex-1">
          <Text variant="row" weight="bold">
            {t('inspection.report.title')}
          </Text>
          <Text variant="caption" color="muted">
            {megabytes >= 1
              ? t('inspection.report.megabytes', { value: Number(megabytes.toFixed(1)) })
              : t('inspection.report.kilobytes', { value: Math.ceil(reportSizeBytes / 1000) })}
          </Text>
        </View>
        {isOpening ? (
          <Spinner color="success" />
        ) : (
          <Icon icon={ExternalLink} color="success" isDirectional />
        )}
      </View>
    </PressableScale>
  );
}
