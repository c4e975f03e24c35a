import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorRole, useColors } from '../../theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the control around the icon carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
