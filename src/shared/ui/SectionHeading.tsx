import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { Text } from './Text';

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="caption" tone="muted" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: 20,
    marginBottom: 8,
    marginHorizontal: sizes.gutter,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
