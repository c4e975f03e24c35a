import type { ReactElement } from 'react';

import { StepTable } from './StepTable';
import { PressureChart } from '../../components/charts/PressureChart';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { TextSection } from '../../components/layout/TextSection';
import { useAppState, useTextContext } from '../../db/hooks';
import { selectRecommendation } from '../../db/selectors';
import coefficients from '../../utils/pressure/coefficients.json';
import { createChartData } from '../../utils/pressure/createChartData';
import { describeChart } from '../../utils/text/describeRecommendation';
import { formatNumber } from '../../utils/text/formatNumber';
import { getUnitSymbol } from '../../utils/units';
import { useAppNavigation } from '../navigation/routes';

export function ExplanationScreen(): ReactElement {
  const navigation = useAppNavigation();
  const context = useTextContext();
  const { t, language, pressureUnit } = context;
  const recommendation = useAppState(selectRecommendation);
  const { base, rangeFraction } = coefficients;
  return (
    <Screen title={t('explanation.title')} onBack={navigation.goBack}>
      <Section title={t('explanation.chartTitle', { unit: getUnitSymbol(pressureUnit) })}>
        <PressureChart
          data={createChartData(recommendation, pressureUnit)}
          description={describeChart(recommendation, context)}
          context={context}
        />
      </Section>
      <StepTable recommendation={recommendation} context={context} />
      <TextSection
        title={t('method.title')}
        paragraphs={[
          t('method.tireDrop'),
          t('method.formula', {
            ...base,
            widthExponent: formatNumber(base.widthExponent, 2, language),
          }),
          t('method.corrections'),
          t('method.mtb'),
          t('method.temperature'),
          t('method.limits'),
          t('method.startingPoint', { percent: formatNumber(rangeFraction * 100, 0, language) }),
        ]}
      />
    </Screen>
  );
}
