import { useTranslation } from 'react-i18next';

import { Sheet, type SheetVisibility } from '@/components/ui/Sheet';
import { type AbuseReportTarget, useAbuseReportForm } from '@/hooks/moderation/useAbuseReportForm';
import type { AbuseReason } from '@/types/api';

import { ReportFields } from './ReportFields';

const REASONS: Record<'listing' | 'user', AbuseReason[]> = {
  listing: ['unavailable', 'wrong_information', 'fraud', 'unlicensed', 'offensive', 'other'],
  user: ['fraud', 'harassment', 'spam', 'offensive', 'other'],
};

interface ReportSheetProps extends SheetVisibility {
  target: AbuseReportTarget;
  onSent: () => void;
}

export function ReportSheet({ target, onSent, ...visibility }: ReportSheetProps) {
  const { t } = useTranslation();
  // Held outside the sheet, so that a dismissed report reopens with its text.
  const form = useAbuseReportForm(target, onSent);
  const targetKind = 'listingId' in target ? 'listing' : 'user';

  return (
    <Sheet title={t(`moderation.report.${targetKind}.title`)} {...visibility}>
      <ReportFields form={form} reasons={REASONS[targetKind]} />
    </Sheet>
  );
}
