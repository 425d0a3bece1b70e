import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDraftSummary } from '@/hooks/listing-form/useDraftSummary';
import type { Draft } from '@/store/useDraftStore';

/** Switches the open form to an unfinished listing. */
export function ResumeDraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { title, savedAt } = useDraftSummary(draft);

  return (
    <RowGroup>
      <ListRow
        icon={FilePenLine}
        label={t('listingForm.draft.resume')}
        hint={`${title} · ${savedAt}`}
        onPress={() => router.setParams({ draftId: draft.listingId })}
      />
    </RowGroup>
  );
}
