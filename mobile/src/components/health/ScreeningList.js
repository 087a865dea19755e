import {
  followScreening,
  hasUnsentAnswers,
  startScreeningForm,
} from '@school-pickup/core/editor/screeningForm';
import { dayId, findChild } from '@school-pickup/core/family';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { LeaveDialog } from '@/components/ui';
import { useKeepOnExpiry } from '@/hooks/useInterruption';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { selectFamily } from '@/store/selectors';
import { ScreeningCard } from './ScreeningCard';

export const HEALTH_HREF = '/parent/health';

function firstUnansweredOpen(screenings) {
  const first = screenings.find(({ status }) => status === 'pending');
  return first ? { [first.childId]: startScreeningForm(first) } : {};
}

/** Each child's screening and open form. `kept` holds the forms that an expired session interrupted. */
export function ScreeningList({ screenings, kept, onSaved, onOutdated }) {
  const family = useSelector(selectFamily);
  const [forms, setForms] = useState(() => kept ?? firstUnansweredOpen(screenings));
  const formOf = (screening) => followScreening(forms[screening.childId], screening);
  const setForm = (childId, form) => setForms((all) => ({ ...all, [childId]: form }));
  // Forget a form that the school's answers have closed, or a later change would open it again.
  const closed = screenings.find((screening) => forms[screening.childId] && !formOf(screening));
  if (closed) setForm(closed.childId, null);
  const unsent = screenings.map(formOf).some((form) => form && hasUnsentAnswers(form));
  const leaving = useLeaveGuard(unsent);
  useKeepOnExpiry(HEALTH_HREF, () => unsent && forms);

  return (
    <>
      {screenings.map((screening) => {
        const child = findChild(family, screening.childId);
        return (
          child && (
            <ScreeningCard
              key={dayId(screening)}
              {...{ child, screening, onSaved, onOutdated }}
              form={formOf(screening)}
              onForm={(form) => setForm(child.id, form)}
            />
          )
        );
      })}
      <LeaveDialog {...leaving} />
    </>
  );
}
