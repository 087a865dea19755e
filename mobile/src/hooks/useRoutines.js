import { findOption, schoolOf } from '@school-pickup/core/family';
import { routineDay } from '@school-pickup/core/rules/routine';
import { describeItem, describePlan, inOneLine } from '@school-pickup/core/wording/describe';
import { useSelector } from 'react-redux';
import { selectFamily, selectRoutineAt } from '@/store/selectors';
import { useText } from './useText';

/**
 * A child's `school`, `routineOn(weekday)`, that routine in words as `lineOn(weekday)`, and
 * `describe(plan, weekday, before)` for a Description's props. With `before`, it also names whatever that
 * plan loses.
 */
export function useRoutines(child) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const routineAt = useSelector(selectRoutineAt);
  const school = schoolOf(family, child);
  const routineOn = (weekday) => routineAt({ childId: child.id, day: { weekday } });

  function describe(plan, weekday, before) {
    const option = findOption(family, school.id, plan?.optionId);
    const day = routineDay(school, weekday);
    const description = before
      ? describeItem(wording, { item: plan, option, day, before })
      : describePlan(wording, { plan: plan ?? {}, option, day });
    return { kind: option?.kind, description };
  }
  const lineOn = (weekday) => inOneLine(describe(routineOn(weekday), weekday).description);

  return { school, routineOn, lineOn, describe };
}
