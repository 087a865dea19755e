import { routineAsDay } from '@school-pickup/core/day/childDay';
import { schoolOf } from '@school-pickup/core/family';
import { describeDay, describeItem, describePlan, inOneLine } from '@school-pickup/core/wording/describe';
import { useSelector } from 'react-redux';
import { selectFamily } from '@/store/selectors';
import { useText } from './useText';

/**
 * A child's `school`, `routineOn(weekday)`, that routine as `lineOn(weekday)` and in full as
 * `describeSaved(weekday)`, and `describe(plan, weekday, before)` for a Description's props. With `before`, it also names whatever that
 * plan loses.
 */
export function useRoutines(child) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const routines = useSelector((state) => state.plans.routines);
  const school = schoolOf(family, child);
  const routineOn = (weekday) =>
    routines.find((routine) => routine.childId === child.id && routine.weekday === weekday);

  function describe(plan, weekday, before) {
    const { option, hours } = routineAsDay(family, child, weekday, plan);
    const description = before
      ? describeItem(wording, { item: plan, option, hours, before })
      : describePlan(wording, { plan: plan ?? {}, option, hours });
    return { kind: option?.kind, description };
  }
  const lineOn = (weekday) => inOneLine(describe(routineOn(weekday), weekday).description);

  const describeSaved = (weekday) =>
    describeDay(wording, routineAsDay(family, child, weekday, routineOn(weekday)));

  return { school, routineOn, describeSaved, lineOn, describe };
}
