import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import type { StatusFilter } from './StatusFilterChips';

interface NoListingsStateProps {
  filter: StatusFilter;
  onShowAll: () => void;
}

export function NoListingsState({ filter, onShowAll }: NoListingsStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={filter === 'all' ? HousePlus : House}
      title={t(`myListings.empty.${filter}.title`)}
      hint={t(`myListings.empty.${filter}.hint`)}
      action={
        filter === 'all'
          ? { label: t('listing.actions.add'), onPress: () => router.navigate('/listings/new') }
          : { label: t('myListings.showAll'), variant: 'secondary', onPress: onShowAll }
      }
    />
  );
}
