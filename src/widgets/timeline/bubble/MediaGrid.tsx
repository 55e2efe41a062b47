import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { Attachment, Message } from '../../../entities/message';
import { Thumbnail } from '../../../features/attachments';
import { sizes, useAppTheme } from '../../../shared/theme';
import { Text, Touchable } from '../../../shared/ui';
import { useNoteHandlers } from '../noteHandlers';

const MAX_TILE_COUNT = 4;
const ROW_ASPECT_RATIO = 2.5;

/** Comes from stored dimensions, so the grid has its final size before any image loads. */
function getRowAspectRatio([first, second]: Attachment[]): number {
  if (second || !first?.width || !first.height) return ROW_ASPECT_RATIO;
  return clamp(first.width / first.height, 3 / 4, ROW_ASPECT_RATIO);
}

export function MediaGrid({ message, media }: { message: Message; media: Attachment[] }) {
  const { colors } = useAppTheme();
  const handlers = useNoteHandlers();
  const tiles = media.slice(0, MAX_TILE_COUNT);
  const rows = [tiles.slice(0, -2), tiles.slice(-2)].filter((row) => row.length > 0);
  const hiddenCount = media.length - tiles.length;

  function renderTile(attachment: Attachment) {
    return (
      <Touchable
        key={attachment.id}

        feedback="fade"
        onPress={() => handlers.openMedia(message, media.indexOf(attachment))}
        onLongPress={() => handlers.showActions(message.id)}
        style={styles.tile}
      >
        <Thumbnail attachment={attachment} />
        {hiddenCount > 0 && attachment === tiles.at(-1) && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.overflow,
              { backgroundColor: colors.inverseSurface },
            ]}
          >
            <Text variant="title" tone="overMedia">
              +{hiddenCount}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  return rows.map((row, index) => (
    <View
      key={index}
      style={[styles.row, index === 0 && message.replyToId === null && styles.topRow]}
    >
      <View style={[styles.tiles, { aspectRatio: getRowAspectRatio(tiles) }]}>
        {row.map(renderTile)}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -8 },
  topRow: { marginTop: -4 },
  tiles: { width: '100%', flexDirection: 'row', gap: 4 },
  tile: { flex: 1 },
  overflow: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.controlRadius },
});
