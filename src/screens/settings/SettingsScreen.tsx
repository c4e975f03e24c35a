import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriptionSection } from './SubscriptionSection';
import { UnitRow } from './UnitRow';
import { ActionRow } from '../../components/buttons/ActionRow';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useAppState, useRuntime } from '../../db/hooks';
import { type Language, LANGUAGES } from '../../utils/settings';
import { BackupSection } from '../backup/BackupSection';
import { LEGAL_DOCUMENTS, useAppNavigation } from '../navigation/routes';

/** Each name is in its own language, so that a rider can leave a language they cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const navigation = useAppNavigation();
  const language = useAppState((state) => state.settings.language);
  const reminder = useAppState((state) => state.reminder);
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <Section title={t('settings.units')}>
        <UnitRow setting="pressureUnit" />
        <UnitRow setting="weightUnit" />
        <UnitRow setting="tempUnit" />
      </Section>
      <Section title={t('settings.language')}>
        <ChoiceRow
          isLabelHidden
          label={t('settings.language')}
          options={LANGUAGES}
          value={language}
          getOptionLabel={(option) => LANGUAGE_NAMES[option]}
          onChange={(option) => actions.updateSettings({ language: option })}
        />
      </Section>
      <Section>
        <ActionRow
          label={t('reminders.title')}
          value={reminder.enabled ? t(`reminders.intervals.${reminder.interval}`) : t('common.off')}
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('Reminders')}
        />
      </Section>
      <SubscriptionSection />
      <BackupSection />
      <Section title={t('settings.about')}>
        <ActionRow
          label={t('explanation.title')}
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('Explanation')}
        />
        {LEGAL_DOCUMENTS.map((document) => (
          <ActionRow
            key={document}
            label={t(`legal.${document}`)}
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Section>
    </Screen>
  );
}
