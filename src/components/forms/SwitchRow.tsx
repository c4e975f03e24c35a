import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { PALETTES, useColors } from '../../theme/colors';
import { Icon } from '../base/Icon';
import { Touchable } from '../buttons/Touchable';
import { Row, type RowProps } from '../layout/Row';

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
  isLocked?: boolean;
}

/** The whole row is the control, so the switch itself only displays the value. */
export function SwitchRow({
  value,
  onChange,
  isLocked = false,
  ...row
}: SwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={isLocked ? `${row.label}, ${t('common.proFeature')}` : row.label}
      aria-checked={value}
      accessibilityHint={row.hint ?? row.caption}
      onPress={() => onChange(!value)}
    >
      <Row {...row}>
        {isLocked && <Icon icon={Lock} color="textSecondary" size={16} />}
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.track, true: colors.accent }}
            ios_backgroundColor={colors.track}
            thumbColor={PALETTES.light.surface}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
