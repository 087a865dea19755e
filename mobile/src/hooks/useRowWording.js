import { findOption } from '@school-pickup/core/family';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { isReplacedBy } from '@school-pickup/core/rules/requests';
import { usualEarlyTime } from '@school-pickup/core/rules/routine';
import { describeItem, describePlan, describeRequest, inOneLine } from '@school-pickup/core/wording/describe';
import { useSelector } from 'react-redux';
import { selectFamily, selectRequestsAt, selectRoutineAt } from '@/store/selectors';
import { useText } from './useText';

/** ChangeCards' `describe` and `keyOf` for reviewed rows: old and new, or with `saved` only what now stands. */
export function useRowWording({ saved } = {}) {
  const { t, wording } = useText();
  const family = useSelector(selectFamily);
  const requestsAt = useSelector(selectRequestsAt);
  const routineAt = useSelector(selectRoutineAt);

  const replacedBy = (item) => requestsAt(item).filter((request) => isReplacedBy(request, item));
  const usualOn = (row) => ({ ...routineAt(row), earlyTime: usualEarlyTime(routineAt(row), row.day) });
  const planAt = ({ school, day }, plan) => {
    const option = findOption(family, school.id, plan?.optionId);
    return { kind: option?.kind, description: describePlan(wording, { plan, option, day }) };
  };

  function before(row) {
    if (!isRequestKind(row.item.kind)) return inOneLine(planAt(row, row.before).description);
    const replaced = replacedBy(row.item).map((request) => inOneLine(describeRequest(wording, request)));
    return replaced.join('; ') || t('review.noRequest');
  }

  function after(row) {
    const { item, option, day } = row;
    if (item.kind === 'restore') return planAt(row, usualOn(row));
    const description = describeItem(wording, { item, option, day, before: saved ? undefined : row.before });
    return { kind: option?.kind ?? item.kind, description };
  }

  return {
    describe(row) {
      const { kind, description } = after(row);
      return { before: saved ? null : before(row), after: description, kind };
    },
    keyOf(row) {
      const values = (plan) => [plan?.optionId, plan?.earlyTime, plan?.carNumber, plan?.note];
      const old = saved ? null : isRequestKind(row.item.kind) ? replacedBy(row.item) : values(row.before);
      return JSON.stringify([
        values(row.item.kind === 'restore' ? usualOn(row) : row.item),
        old,
        row.day.dismissalTime,
      ]);
    },
  };
}
