import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row, type RowProps } from '../layout/Row';

interface ActionRowProps extends RowProps {
  onPress(): void;
  value?: string;
  trailingIcon?: LucideIcon;
  isLocked?: boolean;
  isDisabled?: boolean;
  isExpanded?: boolean;
}

export function ActionRow({
  onPress,
  value,
  trailingIcon,
  isLocked,
  isDisabled,
  isExpanded,
  ...row
}: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const icon = isLocked ? Lock : trailingIcon;
  return (
    <Touchable
      aria-label={[row.label, value, isLocked && t('common.proFeature')].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      accessibilityHint={row.hint ?? row.caption}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Row {...row} color={isDisabled ? 'textSecondary' : row.color}>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {icon && <Icon icon={icon} color="textSecondary" size={16} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
