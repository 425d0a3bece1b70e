import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';

export function UnavailableListingState() {
  const { t } = useTranslation();
  return (
    <NotFoundState
      icon={EyeOff}
      title={t('listing.noLongerAvailable')}
      hint={t('details.unavailableHint')}
    />
  );
}
