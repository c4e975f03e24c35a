import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useAnnouncement } from '../base/useAnnouncement';

const TONES = {
  warning: { icon: TriangleAlert, background: 'warningSurface', color: 'warningText' },
  info: { icon: Info, background: 'surface', color: 'text' },
  success: { icon: CircleCheck, background: 'surface', color: 'text' },
} as const;

export interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  /** An icon button at the trailing edge. */
  action?: ReactNode;
}

export function Banner({ tone, title, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { icon, background, color } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View
        accessible
        role={tone === 'warning' ? 'alert' : 'status'}
        style={[styles.content, !action && styles.padded]}
      >
        <Icon icon={icon} color={color} size={18} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="labelStrong" color={color}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="label" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action}
    </View>
  );
}

/** A banner that reports the outcome of an action. The screen reader announces it. */
export function StatusBanner(props: BannerProps & { message: string }): ReactElement {
  useAnnouncement(props.message);
  return <Banner {...props} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: RADIUS.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  padded: { paddingRight: SPACING.md },
  texts: { flex: 1 },
});
