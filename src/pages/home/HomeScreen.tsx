import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { showChatEditor, useChatOverviews } from '../../features/chats';
import type { RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { Button, Header, IconButton, Notice, QueryFallback, Screen } from '../../shared/ui';
import { ChatRow } from './ChatRow';

const FLOATING_BUTTON_SIZE = 56;

export function HomeScreen({ navigation }: RouteProps<'Home'>) {
  const query = useChatOverviews();
  const openChat = useCallback(
    (chatId: string) => navigation.navigate('Chat', { chatId }),
    [navigation],
  );

  function renderContent() {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.length === 0) {
      return (
        <Notice icon="chat" title={strings.chats.emptyTitle} body={strings.chats.emptyBody}>
          <Button label={strings.chats.emptyAction} onPress={showChatEditor} />
        </Notice>
      );
    }
    return (
      <FlashList
        data={query.data}
        keyExtractor={(chat) => chat.id}
        renderItem={({ item }) => <ChatRow chat={item} onOpen={openChat} />}
        // A chat that moves to the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen>
      <Header title={strings.appName}>
        <IconButton
          icon="search"
          label={strings.search.open}
          onPress={() => navigation.navigate('Search', {})}
        />
        <IconButton
          icon="bell"
          label={strings.reminders.title}
          onPress={() => navigation.navigate('Reminders')}
        />
        <IconButton
          icon="settings"
          label={strings.settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <View style={styles.content}>
        {renderContent()}
        <IconButton
          isFilled
          icon="plus"
          label={strings.chats.create}
          onPress={() => showChatEditor()}
          style={styles.floatingButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  list: { paddingBottom: FLOATING_BUTTON_SIZE + 2 * sizes.gutter },
  floatingButton: {
    position: 'absolute',
    end: sizes.gutter,
    bottom: sizes.gutter,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
  },
});
