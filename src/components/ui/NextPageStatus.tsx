import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage, type PagedQueryResult } from '@/lib/pagination';

import { OnlineButton } from './OnlineButton';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** The footer of a list whose next page is loading, waits for a connection, or has failed. */
export function NextPageStatus({ query }: { query: PagedQueryResult<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner className="py-4" />;
  if (!query.hasNextPage || !(query.isPaused || query.isFetchNextPageError)) return null;

  return (
    <View className="items-center gap-1 p-4">
      <Text color="muted" align="center">
        {t(query.isPaused ? 'common.nextPage.offline' : 'common.nextPage.failed')}
      </Text>
      {!query.isPaused && (
        <OnlineButton
          variant="outline"
          size="small"
          label={t('common.retry')}
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );
}
