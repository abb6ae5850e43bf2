import { FlashList } from '@shopify/flash-list';
import type { Message } from '@sorrel/domain';
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestPending } from '../../components/RequestPending';
import { space } from '../../constants/theme';

interface MessageListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderMessage: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A paged list of posts or comments with its loading, empty and failed states. */
export function MessageList<Item extends Message>({
  query,
  renderMessage,
  header,
  emptyState,
}: MessageListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refresh = useMutation({ mutationFn: () => query.refetch() });
  const isComplete = query.isSuccess && !query.hasNextPage;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={message => message.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderMessage(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={isComplete ? emptyState : null}
      ListFooterComponent={
        isComplete ? null : <RequestPending query={query} offlineMessage={t('community.offline')} />
      }
      onEndReached={loadNextPage}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      // A new post is inserted at the top, where anchoring would keep it out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xl * 2 },
  cell: { paddingBottom: space.sm },
});
