import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { radius, sizes, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  background?: ColorName;
  color?: ColorName;
  /** Below 44, the touch target is extended with `hitSlop`. */
  size?: number;
  /** Makes the button a switch, drawn inverted while on. */
  isOn?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  background = 'surface',
  color = 'text',
  size = sizes.touchTarget,
  isOn,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[isOn ? 'primary' : background] },
        style,
      ]}
    >
      <Icon icon={icon} color={isOn ? 'onPrimary' : color} size={Math.min(22, Math.round(size * 0.55))} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
