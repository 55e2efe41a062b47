import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { queryKeys, useAppContext } from '../../shared/context';
import { listChatOverviews } from './chatOverviews';

/** Refreshes only while its screen is on top, so typing in a chat does not reload the list. */
export function useChatOverviews() {
  const { database } = useAppContext();
  return useQuery({
    queryKey: queryKeys.chatList,
    queryFn: () => database.read(listChatOverviews),
    enabled: useIsFocused(),
  });
}
