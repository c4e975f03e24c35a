import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TextSection } from '../../components/layout/TextSection';
import type { RouteParams } from '../navigation/routes';

const DOCUMENT_SECTIONS = {
  terms: ['safety', 'subscription', 'lapse', 'license'],
  privacy: ['collection', 'storage', 'purchases', 'deletion'],
} as const;

export function LegalScreen({
  navigation,
  route,
}: NativeStackScreenProps<RouteParams, 'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen title={t(`legal.${document}`)} onClose={navigation.goBack}>
      {DOCUMENT_SECTIONS[document].map((section) => (
        <TextSection
          key={section}
          title={t(`legal.${section}.title`)}
          paragraphs={[t(`legal.${section}.text`)]}
        />
      ))}
    </Screen>
  );
}
