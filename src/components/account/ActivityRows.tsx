import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function ActivityRows() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        icon={Heart}
        label={t('favourites.title')}
        onPress={() => router.navigate('/favourites')}
      />
      <ListRow
        icon={House}
        label={t('account.profile.myListings')}
        onPress={() => router.navigate('/my-listings')}
      />
      <ListRow
        icon={ClipboardCheck}
        label={t('account.profile.myInspections')}
        onPress={() => router.navigate('/inspections')}
      />
    </RowGroup>
  );
}
