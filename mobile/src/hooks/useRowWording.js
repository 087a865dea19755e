import { isRequestKind } from '@school-pickup/core/rules/item';
import { isReplacedBy } from '@school-pickup/core/rules/requests';
import {
  describeChange,
  describePlan,
  describeRequest,
  inOneLine,
} from '@school-pickup/core/wording/describe';
import { useText } from './useText';

/** ChangeCards' `describe` and `keyOf` for reviewed changes: old and new, or with `saved` only the new. */
export function useRowWording({ saved } = {}) {
  const { t, wording } = useText();

  function before({ item, ...day }) {
    if (!isRequestKind(item.kind)) return inOneLine(describePlan(wording, day));
    const replaced = day.requests.filter((request) => isReplacedBy(request, item));
    return (
      replaced.map((request) => inOneLine(describeRequest(wording, request))).join('; ') ||
      t('review.noRequest')
    );
  }

  const describe = (change) => ({
    before: saved ? null : before(change),
    after: describeChange(wording, saved ? { ...change, plan: undefined } : change),
    kind:
      change.item.kind === 'restore' ? change.usualOption?.kind : (change.chosen?.kind ?? change.item.kind),
  });

  return { describe, keyOf: (change) => JSON.stringify(describe(change)) };
}
