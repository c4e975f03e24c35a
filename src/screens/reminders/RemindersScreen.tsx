import type { ReactElement } from 'react';

import { TimeRow } from './TimeRow';
import { useIsSmallScreen } from '../../components/base/useIsSmallScreen';
import { Button } from '../../components/buttons/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { StatusBanner } from '../../components/layout/Banner';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useAppState, useRuntime, useTextContext } from '../../db/hooks';
import { calculateReminderDates } from '../../utils/reminders/calculateReminderDates';
import { ISO_WEEKDAYS, REMINDER_INTERVALS } from '../../utils/reminders/types';
import { HEMISPHERES } from '../../utils/settings';
import { formatWeekday, formatWeekdayAndDate } from '../../utils/text/formatDate';
import { useAppNavigation } from '../navigation/routes';

export function RemindersScreen(): ReactElement {
  const { t, language } = useTextContext();
  const { actions, services } = useRuntime();
  const navigation = useAppNavigation();
  const isSmallScreen = useIsSmallScreen();
  const reminder = useAppState((state) => state.reminder);
  const failure = useAppState((state) => state.reminderFailure);
  const hemisphere = useAppState((state) => state.settings.hemisphere);
  const [nextDate] = failure === null ? calculateReminderDates(reminder, new Date()) : [];

  return (
    <Screen title={t('reminders.title')} onBack={navigation.goBack}>
      <Section>
        <SwitchRow
          label={t('reminders.toggle')}
          caption={
            nextDate
              ? t('reminders.next', { date: formatWeekdayAndDate(nextDate, language) })
              : t('reminders.purpose')
          }
          value={reminder.enabled}
          onChange={(enabled) =>
            enabled
              ? actions.enableReminder(t('reminders.title'))
              : actions.updateReminder({ enabled })
          }
        />
      </Section>
      {failure !== null && <StatusBanner tone="warning" message={t(`reminders.${failure}`)} />}
      {failure === 'permissionDenied' && (
        <Button
          label={t('reminders.openSettings')}
          onPress={services.notifications.openSystemSettings}
        />
      )}
      <Section title={t('reminders.schedule')}>
        <ChoiceRow
          label={t('reminders.interval')}
          options={REMINDER_INTERVALS}
          value={reminder.interval}
          getOptionLabel={(interval) => t(`reminders.intervals.${interval}`)}
          onChange={(interval) => actions.updateReminder({ interval })}
        />
        <ChoiceRow<number>
          label={t('reminders.weekday')}
          hint={
            reminder.interval === '1m'
              ? t('reminders.monthlyHint', {
                  weekday: formatWeekday(reminder.weekday, 'long', language),
                })
              : undefined
          }
          options={ISO_WEEKDAYS}
          columnCount={isSmallScreen ? 4 : undefined}
          value={reminder.weekday}
          getOptionLabel={(weekday) => formatWeekday(weekday, 'short', language)}
          getSpokenLabel={(weekday) => formatWeekday(weekday, 'long', language)}
          onChange={(weekday) => actions.updateReminder({ weekday })}
        />
        <TimeRow
          timeHHMM={reminder.timeHHMM}
          onChange={(timeHHMM) => actions.updateReminder({ timeHHMM })}
        />
      </Section>
      <Section title={t('reminders.seasonalTips')}>
        <ChoiceRow
          label={t('reminders.hemisphere')}
          hint={t(`reminders.coldSeason.${hemisphere}`)}
          options={HEMISPHERES}
          value={hemisphere}
          getOptionLabel={(option) => t(`reminders.hemispheres.${option}`)}
          onChange={(option) => actions.updateSettings({ hemisphere: option })}
        />
      </Section>
    </Screen>
  );
}
