import { useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { describeSummary, type Message } from '../../../entities/message';
import { createPreviewQuery } from '../../../features/previews';
import { useAppContext } from '../../../shared/context';
import { upgradeToHttps } from '../../../shared/lib';
import { strings } from '../../../shared/strings';
import { inlineStyles, useAppTheme } from '../../../shared/theme';
import { Text, Touchable } from '../../../shared/ui';
import { useNoteHandlers } from '../noteHandlers';

interface CardProps {
  message: Message;
  chatColor: string;
}

function InsetCard({
  message,
  chatColor,
  onPress,
  children,
}: PropsWithChildren<CardProps & { onPress?(): void }>) {
  const { colors } = useAppTheme();
  const handlers = useNoteHandlers();
  const style = [styles.card, { backgroundColor: colors.surfaceVariant, borderColor: chatColor }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable
      feedback="fade"
      hitSlop={8}
      onPress={onPress}
      onLongPress={() => handlers.showActions(message.id)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function ParentQuote({ parentId, ...card }: CardProps & { parentId: string }) {
  const handlers = useNoteHandlers();
  const summary = card.message.parentSummary;
  return (
    <InsetCard {...card} onPress={summary ? () => handlers.jumpToNote(parentId) : undefined}>
      <Text
        variant="secondary"
        tone="muted"
        numberOfLines={summary ? 1 : undefined}
        style={!summary && inlineStyles.italic}
      >
        {summary ? describeSummary(summary) : strings.notes.parentDeleted}
      </Text>
    </InsetCard>
  );
}

export function LinkPreviewCard({ url, ...card }: CardProps & { url: string }) {
  const handlers = useNoteHandlers();
  const { data: preview } = useQuery(createPreviewQuery(useAppContext(), url));
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);
  if (preview?.status !== 'ok') return null;

  const { title, description, imageUrl } = preview;
  return (
    <InsetCard {...card} onPress={() => handlers.openLink(url)}>
      <Text variant="secondary" numberOfLines={2} style={inlineStyles.bold}>
        {title}
      </Text>
      {description !== null && (
        <Text variant="secondary" tone="muted" numberOfLines={3}>
          {description}
        </Text>
      )}
      {imageUrl !== null && imageUrl !== failedImageUrl && (
        <Image
          source={{ uri: upgradeToHttps(imageUrl) }}
          resizeMethod="resize"
          onError={() => setFailedImageUrl(imageUrl)}
          style={styles.image}
        />
      )}
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  card: { borderStartWidth: 3, paddingHorizontal: 8, paddingVertical: 4 },
  image: { height: 120, marginVertical: 4, borderRadius: 4 },
});
