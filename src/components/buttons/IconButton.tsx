import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import type { ColorRole } from '../../theme/colors';
import { Icon } from '../base/Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={isDisabled ? 'track' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
