import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Each new object requests one jump, also to the same message. */
export interface JumpRequest {
  messageId: string;
}

export type RouteParams = {
  Home: undefined;
  Chat: { chatId: string; jumpRequest?: JumpRequest };
  Search: { chatId?: string };
  Reminders: undefined;
  Viewer: { chatId: string; messageId: string; mediaIndex: number };
  Browser: { url: string };
  Settings: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** Returns to the chat if it is already on the stack, so a chat never has two composers. */
export function openNote(
  navigation: Pick<RouteProps<'Home'>['navigation'], 'navigate'>,
  chatId: string,
  messageId: string,
): void {
  navigation.navigate('Chat', { chatId, jumpRequest: { messageId } }, { pop: true });
}
