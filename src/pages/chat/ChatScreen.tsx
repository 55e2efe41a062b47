import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { findChat } from '../../entities/chat';
import { readDraft } from '../../entities/message';
import { queryKeys, useAppContext } from '../../shared/context';
import type { RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import {
  ChatBadge,
  Header,
  IconButton,
  Notice,
  QueryFallback,
  Screen,
  Text,
} from '../../shared/ui';
import { Conversation } from './Conversation';

export function ChatScreen({ navigation, route }: RouteProps<'Chat'>) {
  const { chatId } = route.params;
  const { database } = useAppContext();
  const query = useQuery({
    // The route key makes each visit read the draft afresh.
    queryKey: [...queryKeys.chats, chatId, route.key],
    queryFn: () =>
      database.read(async (sql) => ({
        chat: await findChat(sql, chatId),
        draft: await readDraft(sql, chatId),
      })),
  });

  if (!query.data?.chat) {
    return (
      <Screen>
        <Header onBack={navigation.goBack} />
        {query.data ? (
          <Notice icon="alert" title={strings.chats.missing} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const { chat, draft } = query.data;
  return (
    <Screen>
      <Header onBack={navigation.goBack}>
        <ChatBadge chat={chat} size={36} />
        <Text role="heading" variant="title" numberOfLines={1} style={styles.name}>
          {chat.name}
        </Text>
        <IconButton
          icon="search"
          label={strings.search.open}
          onPress={() => navigation.navigate('Search', { chatId })}
        />
      </Header>
      <Conversation navigation={navigation} route={route} chat={chat} initialDraft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, marginStart: 12 } });
