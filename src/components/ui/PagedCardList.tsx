import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagedList, type PagedListProps } from './PagedList';

const GUTTER = 16;

function CardSeparator() {
  return <View className="h-3" />;
}

/** A PagedList with gutters around, and gaps between, its cards. */
export function PagedCardList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();

  return (
    <PagedList
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={{ padding: GUTTER, paddingBottom: GUTTER + insets.bottom }}
      {...props}
    />
  );
}
