import { findOption, schoolOf } from '@school-pickup/core/family';
import { routineDay } from '@school-pickup/core/rules/routine';
import { describePlan } from '@school-pickup/core/wording/describe';
import { useSelector } from 'react-redux';
import { selectFamily, selectRoutineAt } from '@/store/selectors';
import { useText } from './useText';

/** A child's `school`, `routineOn(weekday)`, and `describe(plan, weekday)` for a Description's props. */
export function useRoutines(child) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const routineAt = useSelector(selectRoutineAt);
  const school = schoolOf(family, child);
  return {
    school,
    routineOn: (weekday) => routineAt({ childId: child.id, day: { weekday } }),
    describe(plan, weekday) {
      const option = findOption(family, school.id, plan?.optionId);
      const day = routineDay(school, weekday);
      return { kind: option?.kind, description: describePlan(wording, { plan: plan ?? {}, option, day }) };
    },
  };
}
