import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  findSearchHits,
  isSearchableQuery,
  MAX_SEARCH_RESULTS,
  type SearchHit,
} from '../../entities/message';
import { useChatOverviews } from '../../features/chats';
import { queryKeys, useAppContext } from '../../shared/context';
import { openNote, type RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import {
  Header,
  IconButton,
  Notice,
  QueryFallback,
  Screen,
  Text,
  TextField,
} from '../../shared/ui';
import { ChatFilter } from './ChatFilter';
import { SearchHitRow } from './SearchHitRow';

function CapNotice() {
  return (
    <Text variant="secondary" tone="muted" style={styles.capNotice}>
      {strings.search.capped(MAX_SEARCH_RESULTS)}
    </Text>
  );
}

export function SearchScreen({ navigation, route }: RouteProps<'Search'>) {
  const { database } = useAppContext();
  const [text, setText] = useState('');
  const [chatId, setChatId] = useState(route.params.chatId ?? null);
  const listRef = useRef<FlashListRef<SearchHit>>(null);
  const { data: chats } = useChatOverviews();
  // Each text has its own key, so a slow earlier query cannot replace a later one.
  const query = useQuery({
    queryKey: [...queryKeys.search, chatId, text],
    queryFn: async ({ signal }) => ({
      searchText: text,
      hits: await database.read(async (sql) =>
        signal.aborted ? [] : findSearchHits(sql, text, chatId),
      ),
    }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, chatId]);

  function renderHit(hit: SearchHit, searchText: string) {
    const chat = chats?.find(({ id }) => id === hit.chatId);
    const openHit = () => {
      Keyboard.dismiss();
      openNote(navigation, hit.chatId, hit.messageId);
    };
    return chat ? (
      <SearchHitRow hit={hit} chat={chat} searchText={searchText} onPress={openHit} />
    ) : null;
  }

  function renderResults() {
    if (!query.data) return <QueryFallback query={query} />;
    const { hits, searchText } = query.data;
    if (!isSearchableQuery(searchText)) {
      return (
        <Notice icon="search" title={strings.search.promptTitle} body={strings.search.promptBody} />
      );
    }
    if (hits.length === 0) {
      return (
        <Notice icon="search" title={strings.search.emptyTitle} body={strings.search.emptyBody} />
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={hits}
        keyExtractor={(hit) => hit.messageId}
        renderItem={({ item }) => renderHit(item, searchText)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListFooterComponent={hits.length === MAX_SEARCH_RESULTS ? CapNotice : null}
      />
    );
  }

  return (
    <Screen>
      <Header onBack={navigation.goBack}>
        <TextField
          hasPrompt
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          label={strings.search.field}
          placeholder={strings.search.field}
          value={text}
          onChangeText={setText}
          trailing={
            text !== '' && (
              <IconButton icon="close" label={strings.search.clear} onPress={() => setText('')} />
            )
          }
          containerStyle={styles.field}
        />
      </Header>
      {chats && <ChatFilter chats={chats} selectedId={chatId} onSelect={setChatId} />}
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginEnd: 12 },
  capNotice: { padding: sizes.gutter, textAlign: 'center' },
});
