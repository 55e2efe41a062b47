import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { sizes, textVariants, useAppTheme } from '../theme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hasPrompt?: boolean;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hasPrompt = false,
  trailing,
  containerStyle,
  style,
  ...props
}: TextFieldProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.surfaceVariant }, containerStyle]}>
      {hasPrompt && (
        <Text aria-hidden tone="muted" style={styles.prompt}>
          {'>'}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionColor={colors.outlineVariant}
        style={[
          styles.input,
          hasPrompt && styles.inputAfterPrompt,
          { color: colors.onBackground },
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const VERTICAL_PADDING = (sizes.touchTarget - textVariants.body.lineHeight) / 2;

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.fieldRadius,
  },
  prompt: { alignSelf: 'flex-start', marginStart: 12, marginTop: VERTICAL_PADDING },
  input: {
    ...textVariants.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: VERTICAL_PADDING,
  },
  inputAfterPrompt: { paddingStart: 8, paddingEnd: 0 },
});
