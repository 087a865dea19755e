import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { toggled } from '@school-pickup/core/lists';
import { capitalised } from '@school-pickup/core/wording/index';
import { Chip, FieldLine, Section, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function WeekdayChips({ weekdays, onChange }) {
  const { t, wording } = useText();
  const all = weekdays.length === SCHOOL_WEEKDAYS.length;
  return (
    <Section title={t('routines.weekdays')}>
      <Wrap role="group" aria-label={t('routines.weekdays')}>
        {SCHOOL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            title={capitalised(wording.weekday(weekday, 'weekdayShort'))}
            aria-label={capitalised(wording.weekday(weekday))}
            checked={weekdays.includes(weekday)}
            onPress={() => onChange(toggled(weekdays, weekday).sort())}
          />
        ))}
        <Chip
          role="checkbox"
          title={t('routines.everyDay')}
          checked={all}
          onPress={() => onChange(all ? [] : SCHOOL_WEEKDAYS)}
        />
      </Wrap>
      <FieldLine hint={t(weekdays.length ? 'routines.weekdaysHint' : 'routines.weekdaysMissing')} />
    </Section>
  );
}
