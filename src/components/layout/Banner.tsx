import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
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
  /** An icon button beside the title. */
  action?: ReactNode;
}

export function Banner({ tone, title, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { icon, background, color } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View accessible role={tone === 'warning' ? 'alert' : 'status'} style={styles.content}>
        <Icon icon={icon} color={color} size={18} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="labelStrong" color={color} style={styles.title}>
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
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** A banner that reports the outcome of an action. The screen reader announces it. */
export function StatusBanner(props: BannerProps & { message: string }): ReactElement {
  useAnnouncement(props.message);
  return <Banner {...props} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card },
  content: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
  title: { paddingRight: SPACING.xl },
  action: { position: 'absolute', top: 0, right: 0 },
});
