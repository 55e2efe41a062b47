import { useMemo } from 'react';
import type { ChatFields } from '../../entities/chat';
import type { SearchHit } from '../../entities/message';
import { useTimeFormat } from '../../shared/context';
import { formatListTime } from '../../shared/lib';
import { createSnippet } from '../../shared/search-text';
import { useAppTheme } from '../../shared/theme';
import { NoteResultRow, Text } from '../../shared/ui';

interface SearchHitRowProps {
  hit: SearchHit;
  chat: ChatFields;
  searchText: string;
  onPress(): void;
}

export function SearchHitRow({ hit, chat, searchText, onPress }: SearchHitRowProps) {
  const { colors } = useAppTheme();
  const { today, uses24Hours } = useTimeFormat();
  const { before, match, after } = useMemo(
    () => createSnippet(hit.text, searchText),
    [hit.text, searchText],
  );
  return (
    <NoteResultRow
      testID="search-result"
      chat={chat}
      time={formatListTime(hit.createdAt, today, uses24Hours)}
      onPress={onPress}
    >
      {before}
      <Text testID="search-match" tone="inverse" style={{ backgroundColor: colors.primary }}>
        {match}
      </Text>
      {after}
    </NoteResultRow>
  );
}
