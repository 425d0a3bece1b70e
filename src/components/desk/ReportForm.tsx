import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportFileCard } from '@/components/inspection/ReportFileCard';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { BYTES_PER_MEGABYTE, MAX_REPORT_BYTES } from '@/constants/inspection';
import { useUpdateInspection } from '@/hooks/inspection/useInspectionMutations';
import { useUploadReport } from '@/hooks/inspection/useInspectionReport';
import { requireOnline } from '@/lib/guards';
import type { InspectionRequest } from '@/types/api';

/** Uploading and sending are separate, so that a coordinator can read the file first. */
export function ReportForm({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { pickReport, upload, fileError } = useUploadReport(inspection.id);
  const { mutate, isPending } = useUpdateInspection(inspection.id);
  const isSent = inspection.status === 'report_ready';

  if (upload) return <UploadProgress {...upload} />;
  if (!inspection.reportUrl) {
    return (
      <>
        <FieldError message={fileError} />
        <ChoosePdfButton onPress={() => requireOnline(pickReport)} />
      </>
    );
  }
  return (
    <>
      <ReportFileCard inspection={inspection} />
      <Text variant="caption" color="muted">
        {t(isSent ? 'inspection.desk.replacementHint' : 'inspection.desk.reportHint')}
      </Text>
      {!isSent && (
        <OnlineButton
          label={t('inspection.desk.sendReport')}
          isLoading={isPending}
          onPress={() => mutate({ status: 'report_ready' })}
        />
      )}
      <OnlineButton
        variant="ghost"
        size="medium"
        icon={FileUp}
        label={t('inspection.desk.replacePdf')}
        onPress={pickReport}
      />
      <FieldError message={fileError} />
    </>
  );
}

function ChoosePdfButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <PressableScale aria-label={t('inspection.desk.choosePdf')} onPress={onPress}>
      <View className="items-center rounded-2xl border border-dashed border-primary bg-tint p-5">
        <Icon icon={FileUp} size={28} color="primary" />
        <Text variant="row" weight="semibold" color="primary" className="mt-2">
          {t('inspection.desk.choosePdf')}
        </Text>
        <Text variant="caption" color="muted">
          {t('inspection.desk.pdfLimit', { value: MAX_REPORT_BYTES / BYTES_PER_MEGABYTE })}
        </Text>
      </View>
    </PressableScale>
  );
}

function UploadProgress({ fileName, progress }: { fileName: string; progress: number }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-2xl border border-border p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={FileUp} />
        <View className="flex-1">
          <UserText weight="semibold" align="start" numberOfLines={1}>
            {fileName}
          </UserText>
          <Text variant="caption" color="muted">
            {t('inspection.desk.uploading')}
          </Text>
        </View>
        <Text weight="semibold" color="primary">
          {t('inspection.desk.uploadPercent', { value: Math.round(progress * 100) })}
        </Text>
      </View>
      <ProgressBar progress={progress} label={t('inspection.desk.uploading')} />
    </View>
  );
}
