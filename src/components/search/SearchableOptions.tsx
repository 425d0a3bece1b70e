import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { UseQueryResult } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useFormatters } from '@/hooks/useFormatters';
import { filterByName, type NamedOption } from '@/lib/search/nameSearch';

const MOUNTED_SCREEN_COUNT = 7;
const LIST_CONTENT_STYLE = { gap: 8, paddingHorizontal: 16, paddingBottom: 16 };

const SKELETON = (
  <Skeleton repeatCount={8} className="gap-2 px-4">
    <SkeletonBlock className="h-[52px] rounded-tile" />
  </Skeleton>
);

interface SearchableOptionsProps<Option> {
  query: UseQueryResult<Option[]>;
  searchLabel: string;
  selectedIds: string[];
  onPress: (option: Option) => void;
  role?: 'radio' | 'checkbox';
  /** Keeps the server's order instead of sorting by name. */
  isPresorted?: boolean;
  /** A row above the options, shown until the user searches. */
  firstRow?: ReactElement;
}

/** The content of a tall Sheet that picks cities or districts. */
export function SearchableOptions<Option extends NamedOption>({
  query,
  searchLabel,
  selectedIds,
  onPress,
  role,
  isPresorted,
  firstRow,
}: SearchableOptionsProps<Option>) {
  const { t } = useTranslation();
  const { getLocalizedName } = useFormatters();
  const [searchText, setSearchText] = useState('');
  // The selection at opening comes first. Later ones stay put, so no row moves under a finger.
  const [pinnedIds] = useState(selectedIds);

  function compareOptions(first: Option, second: Option): number {
    const pinnedOrder =
      Number(pinnedIds.includes(second.id)) - Number(pinnedIds.includes(first.id));
    if (pinnedOrder !== 0 || isPresorted) return pinnedOrder;
    return getLocalizedName(first) < getLocalizedName(second) ? -1 : 1;
  }

  return (
    <>
      <TextField
        isLabelHidden
        label={searchLabel}
        placeholder={searchLabel}
        icon={Search}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="px-4 pb-3"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={SKELETON}>
        {(options) => (
          <BottomSheetFlatList
            data={filterByName(options, searchText).sort(compareOptions)}
            windowSize={MOUNTED_SCREEN_COUNT}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={LIST_CONTENT_STYLE}
            ListHeaderComponent={searchText ? null : firstRow}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('search.noOptions.title')}
                hint={t('search.noOptions.hint')}
              />
            }
            renderItem={({ item }: { item: Option }) => (
              <OptionRow
                role={role}
                label={getLocalizedName(item)}
                isSelected={selectedIds.includes(item.id)}
                onPress={() => onPress(item)}
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}
