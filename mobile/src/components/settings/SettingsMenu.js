import { languageName } from '@school-pickup/core/languages/index';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Card, ListRow, Section } from '@/components/ui';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useSettings } from '@/hooks/useSettings';
import { useText } from '@/hooks/useText';
import { HAS_PHONE_SETTINGS } from './Gates';
import { SignOutRows } from './SignOutRows';

const Group = ({ children, ...heading }) => (
  <Section {...heading}>
    <Card className="gap-2 py-2">{children}</Card>
  </Section>
);

const Entry = ({ to, ...row }) => <ListRow {...row} onPress={() => router.push(`/parent/settings/${to}`)} />;

function RemindersEntry({ minutes }) {
  const { t } = useText();
  const { on, denied } = useReminderSwitch();
  const state = on ? t('reminders.summary', { minutes }) : t(denied ? 'reminders.denied' : 'settings.off');
  return <Entry to="reminders" icon="notifications-outline" title={t('reminders.title')} subtitle={state} />;
}

export function SettingsMenu() {
  const { t, wording } = useText();
  const [{ leadMinutes, rolloverTime, language }] = useSettings();
  const email = useSelector((state) => state.session.email);
  return (
    <>
      <Group title={t('settings.groups.alerts')}>
        {HAS_PHONE_SETTINGS && <RemindersEntry minutes={leadMinutes} />}
        <Entry to="email" icon="mail-outline" title={t('emails.title')} />
      </Group>
      <Group title={t('settings.groups.display')}>
        <Entry
          to="rollover"
          icon="time-outline"
          title={t('rollover.title')}
          subtitle={t('rollover.summary', { time: wording.time(rolloverTime) })}
        />
        <Entry
          to="language"
          icon="language-outline"
          title={t('language.title')}
          subtitle={language ? languageName(language) : t('language.device')}
        />
        <Entry to="avatars" icon="happy-outline" title={t('avatars.title')} />
        {HAS_PHONE_SETTINGS && (
          <>
            <Entry to="icon" icon="color-palette-outline" title={t('appIcon.title')} />
            <Entry to="widgets" icon="grid-outline" title={t('widgetChildren.title')} />
          </>
        )}
      </Group>
      <Group title={t('settings.groups.help')}>
        <Entry to="help" icon="help-circle-outline" title={t('help.title')} />
        <Entry to="tutorial" icon="bulb-outline" title={t('help.tutorial')} />
        <Entry to="about" icon="information-circle-outline" title={t('about.title')} />
      </Group>
      <Group title={t('settings.groups.account')} subtitle={email}>
        <Entry to="sharing" icon="people-outline" title={t('sharing.title')} />
        <Entry to="password" icon="key-outline" title={t('password.title')} />
        <SignOutRows />
      </Group>
    </>
  );
}
