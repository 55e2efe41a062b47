import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys, useAppContext } from '../../shared/context';
import { findMessage } from './reads';

export function useMessage(chatId: string, messageId: string | null) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: [...queryKeys.notes(chatId), 'message', messageId],
    queryFn:
      messageId === null ? skipToken : () => database.read((sql) => findMessage(sql, messageId)),
  });
}
