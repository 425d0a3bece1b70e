import { useTranslation } from 'react-i18next';

import { ListingSummaryRow } from '@/components/listing/ListingSummaryRow';
import { Card } from '@/components/ui/Card';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useInspectionRequestForm } from '@/hooks/inspection/useInspectionRequestForm';
import type { Listing } from '@/types/api';

import { RequestContactCard } from './RequestContactCard';
import { RequestScheduleCard } from './RequestScheduleCard';

export function InspectionRequestForm({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { control, hasTypedText, isSubmitting, submitRequest } = useInspectionRequestForm(
    listing.id,
  );

  return (
    <ScrollBody
      actions={
        <OnlineButton
          label={t('inspection.request.submit')}
          className="flex-1"
          isLoading={isSubmitting}
          onPress={submitRequest}
        />
      }
    >
      <Card>
        <ListingSummaryRow listing={listing} />
      </Card>
      <RequestScheduleCard control={control} />
      <RequestContactCard control={control} />
      <DiscardChangesGuard hasChanges={hasTypedText} />
    </ScrollBody>
  );
}
