import { StyleSheet } from 'react-native';
import { sizes, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  isFilled?: boolean;
}

export function IconButton({ icon, label, isFilled = false, style, ...props }: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      feedback={isFilled ? 'fade' : 'tint'}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.primary },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} tone={isFilled ? 'inverse' : 'normal'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
});
