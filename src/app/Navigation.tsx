import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { requireMessage } from '../entities/message';
import { BrowserScreen } from '../pages/browser';
import { ChatScreen } from '../pages/chat';
import { HomeScreen } from '../pages/home';
import { RemindersScreen } from '../pages/reminders';
import { SearchScreen } from '../pages/search';
import { AboutScreen, SettingsScreen } from '../pages/settings';
import { ViewerScreen } from '../pages/viewer';
import { useAppContext, type AppContext } from '../shared/context';
import type { JumpRequest, RouteParams } from '../shared/navigation';
import { strings } from '../shared/strings';
import { useAppTheme } from '../shared/theme';
import { dismissOverlays, runAction } from '../shared/ui';
import type { Runtime } from './runtime';

const Stack = createNativeStackNavigator<RouteParams>();

/** Leaves only the chat list under the note's chat, reusing either screen if it is open. */
async function openPressedNote(
  context: AppContext,
  navigation: NavigationContainerRef<RouteParams>,
  jumpRequest: JumpRequest,
): Promise<void> {
  const { chatId } = await context.database.read((sql) =>
    requireMessage(sql, jumpRequest.messageId),
  );
  const routes = navigation.getRootState()?.routes ?? [];
  const openChatRoute = routes.find(
    ({ name, params }) => name === 'Chat' && (params as RouteParams['Chat']).chatId === chatId,
  );
  dismissOverlays();
  navigation.reset({
    index: 1,
    routes: [
      { key: routes[0]?.key, name: 'Home' },
      { key: openChatRoute?.key, name: 'Chat', params: { chatId, jumpRequest } },
    ],
  });
}

export function Navigation({ runtime }: { runtime: Runtime }) {
  const context = useAppContext();
  const { dark, colors } = useAppTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const { request } = useStore(runtime.pressedNotification);
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  useEffect(() => {
    if (!isReady || !request) return;
    runtime.pressedNotification.setState({ request: null });
    runAction(context, openPressedNote(context, navigationRef, request));
  }, [context, runtime, navigationRef, isReady, request]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: strings.appName,
          fullScreenGestureEnabled: false,
          animation,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.chatId} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
