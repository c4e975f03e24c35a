import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { useFontScale } from '../../components/base/useFontScale';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import type { ColorRole } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import type { TextVariant } from '../../theme/typography';
import type { Recommendation } from '../../utils/pro/recommendation';
import { describePressures } from '../../utils/text/describeRecommendation';
import { describeSteps } from '../../utils/text/describeSteps';
import type { TextContext } from '../../utils/text/formatNumber';
import { formatPumpPressure } from '../../utils/text/formatPressure';

const WHEEL_COLUMNS_WIDTH = 160;

interface WheelColumnsProps {
  front: string;
  rear: string;
  variant?: TextVariant;
  color?: ColorRole;
}

function WheelColumns({ front, rear, ...text }: WheelColumnsProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.columns, { width: WHEEL_COLUMNS_WIDTH * fontScale }]}>
      <Text {...text} style={styles.cell}>
        {front}
      </Text>
      <Text {...text} style={styles.cell}>
        {rear}
      </Text>
    </View>
  );
}

interface StepTableProps {
  recommendation: Recommendation;
  context: TextContext;
}

export function StepTable({ recommendation, context }: StepTableProps): ReactElement {
  const { t } = context;
  return (
    <Section>
      <View aria-hidden style={styles.header}>
        <WheelColumns
          front={t('wheel.front')}
          rear={t('wheel.rear')}
          variant="overline"
          color="textSecondary"
        />
      </View>
      {describeSteps(recommendation, context).map(({ id, title, detail, front, rear }) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={`${title}, ${detail}. ${t('result.summary', { front, rear })}`}
        >
          <Row label={title} caption={detail}>
            <WheelColumns front={front} rear={rear} />
          </Row>
        </View>
      ))}
      <View
        accessible
        role="group"
        aria-label={`${t('explanation.pumpTo')}. ${describePressures(recommendation, context)}`}
      >
        <Row label={t('explanation.pumpTo')} caption={t('explanation.rounding')} color="accent">
          <WheelColumns
            front={formatPumpPressure(recommendation, 'front', context)}
            rear={formatPumpPressure(recommendation, 'rear', context)}
            variant="title"
            color="accent"
          />
        </Row>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  cell: { flex: 1, textAlign: 'right' },
});
