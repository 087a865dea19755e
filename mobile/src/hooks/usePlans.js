import { slotFor } from '@school-pickup/core/editor/slots';
import { findOption } from '@school-pickup/core/family';
import { describePlan } from '@school-pickup/core/wording/describe';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectFamily, selectMinute, selectPlanAt } from '@/store/selectors';
import { useText } from './useText';

/**
 * The family's plans as of this minute. `standing(child, date)` is core's slot (`school`, `day`, `clock`,
 * `blocked`) with the `plan` that stands, its `option` and its `description`.
 */
export function usePlans() {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const planAt = useSelector(selectPlanAt);
  const now = useSelector(selectMinute);
  return useMemo(() => {
    function standing(child, date) {
      const slot = slotFor(family, child, date, now);
      const plan = planAt(slot);
      const option = findOption(family, child.schoolId, plan?.optionId);
      return { ...slot, plan, option, description: describePlan(wording, { plan, option, day: slot.day }) };
    }
    return { family, planAt, now, standing };
  }, [family, planAt, now, wording]);
}
