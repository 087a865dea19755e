import { useLocalSearchParams } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { Button, ChipGroup, EmptyState, Screen, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useUnfolded } from '@/hooks/useUnfolded';
import { selectSchool } from '@/store/office/officeSlice';
import { chooseSchool, signOutOfOffice } from '@/store/office/session';
import { Answered } from './Answered';
import { DayView } from './DayView';
import { FindView } from './FindView';
import { HoursView } from './HoursView';
import { openView } from './navigation';
import { UnconfirmedChanges } from './PhonedChange';
import { RosterView } from './RosterView';
import { SheetsView } from './SheetsView';
import { useAnswer } from './useAnswer';

const VIEWS = [
  { name: 'day', icon: 'today-outline', View: DayView },
  { name: 'sheets', icon: 'print-outline', View: SheetsView },
  { name: 'find', icon: 'call-outline', View: FindView },
  { name: 'hours', icon: 'time-outline', View: HoursView },
  { name: 'roster', icon: 'people-outline', View: RosterView },
];
const SCHOOLS_EVERY_MS = 5 * 60_000;

/** The office's main screen: one school, in one of its views. */
export function Desk() {
  const { t } = useText();
  const dispatch = useDispatch();
  const { view } = useLocalSearchParams();
  const office = useAnswer('officeSchools', {}, SCHOOLS_EVERY_MS);
  const school = useSelector(selectSchool);
  const email = useSelector((state) => state.session.email);
  const shown = VIEWS.find(({ name }) => name === view) ?? VIEWS[0];
  const roomy = useUnfolded();
  const account = (
    <Wrap>
      {' '}
      <LanguageButton />
      <Button
        small
        variant="outline"
        title={t('office.signOut')}
        onPress={() => dispatch(signOutOfOffice())}
      />
    </Wrap>
  );
  return (
    <Screen
      wide
      title={school?.name ?? t('office.title')}
      subtitle={`${t('office.title')} · ${email}`}
      onBack={null}
      actions={roomy && account}
    >
      {!roomy && account}
      {school ? (
        <>
          {office.reply.schools.length > 1 && (
            <ChipGroup
              label={t('office.school')}
              choices={office.reply.schools.map(({ id, name }) => ({ value: id, title: name }))}
              value={school.id}
              onChange={(id) => dispatch(chooseSchool(id))}
            />
          )}
          <Wrap role="navigation">
            {VIEWS.map(({ name, icon }) => (
              <Button
                key={name}
                small
                icon={icon}
                className="grow"
                variant={name === shown.name ? 'primary' : 'outline'}
                aria-current={name === shown.name ? 'page' : undefined}
                title={t(`office.view.${name}`)}
                onPress={() => openView(name)}
              />
            ))}
          </Wrap>
          <UnconfirmedChanges />
          <shown.View key={school.id} />
        </>
      ) : office.reply ? (
        <EmptyState icon="school-outline" title={t('office.noSchool')} />
      ) : (
        <Answered answer={office} />
      )}
    </Screen>
  );
}
