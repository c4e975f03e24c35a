import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a role, the minimum touch size and a pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
