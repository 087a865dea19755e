import { LEAD_MINUTES } from '@school-pickup/core/reminders';
import { Linking } from 'react-native';
import { Banner, Button, Card, ChipGroup, SwitchRow, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useSettings } from '@/hooks/useSettings';
import { useText } from '@/hooks/useText';

export function ReminderChoices() {
  const { t, wording, explain } = useText();
  const [{ leadMinutes, privateText }, change] = useSettings();
  const reminders = useReminderSwitch();
  const opening = useAction(() => Linking.openSettings());
  const error = reminders.error ?? opening.error;
  return (
    <>
      <Card>
        <SwitchRow
          title={t('reminders.enable')}
          subtitle={t('reminders.enableHint')}
          value={reminders.on}
          onChange={reminders.turn}
        />
        {reminders.denied && (
          <Banner alert tone="warning" message={t('reminders.denied')}>
            <Button small variant="outline" title={t('reminders.openSettings')} onPress={opening.run} />
            <Button
              small
              variant="ghost"
              title={t('reminders.leaveOff')}
              onPress={() => reminders.turn(false)}
            />
          </Banner>
        )}
        {reminders.mayBeLate && !reminders.denied && (
          <Banner message={t(reminders.on ? 'reminders.alarmsNeeded' : 'reminders.alarmsNext')}>
            {reminders.on && (
              <Button
                small
                variant="outline"
                title={t('reminders.openAlarms')}
                onPress={reminders.openAlarmSettings}
              />
            )}
          </Banner>
        )}
        {error && <Banner alert tone="danger" message={explain({ code: 'unexpected' })} />}
      </Card>
      <Card>
        <Text variant="strong">{t('reminders.lead')}</Text>
        <ChipGroup
          label={t('reminders.lead')}
          choices={LEAD_MINUTES.map((minutes) => ({
            value: minutes,
            title: t('reminders.minutes', { minutes }),
          }))}
          value={leadMinutes}
          onChange={(minutes) => change({ leadMinutes: minutes })}
        />
      </Card>
      <Card>
        <SwitchRow
          title={t('reminders.private')}
          subtitle={
            privateText
              ? t('reminders.privateOn', { text: wording.t('reminder.private') })
              : t('reminders.privateOff')
          }
          value={privateText}
          onChange={(value) => change({ privateText: value })}
        />
      </Card>
    </>
  );
}
