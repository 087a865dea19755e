import { findChild } from '@school-pickup/core/family';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { LeaveDialog } from '@/components/ui';
import { useFirstThenAll } from '@/hooks/useFirstThenAll';
import { useKeepOnExpiry, useKeptForm } from '@/hooks/useInterruption';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { selectFamily } from '@/store/selectors';
import { ScreeningCard } from './ScreeningCard';

const ABOVE_THE_FOLD = 3;
const HREF = '/parent/health';

/** The `loaded` screenings and the answers given since. The first unanswered one starts open. */
export function ScreeningList({ loaded, onOutdated, onSaved }) {
  const family = useSelector(selectFamily);
  const [screenings, setScreenings] = useState(loaded);
  const kept = useKeptForm(HREF);
  const dates = loaded.map(({ date }) => date).join();
  const [drafts, setDrafts] = useState(() => {
    // Answers hold only for the day on which they were given.
    if (kept?.dates === dates) return kept.drafts;
    const first = loaded.find(({ status }) => status === 'pending');
    return first ? { [first.childId]: first.answers } : {};
  });
  const setDraft = (childId, draft) => setDrafts((all) => ({ ...all, [childId]: draft }));
  const unsent = screenings.some(
    ({ childId, answers }) => drafts[childId] && !shallowEqual(drafts[childId], answers),
  );
  const leaving = useLeaveGuard(unsent);
  useKeepOnExpiry(HREF, () => unsent && { dates, drafts });
  const drawn = useFirstThenAll(screenings, ABOVE_THE_FOLD);

  function keep(saved) {
    setScreenings((all) => all.map((other) => (other.childId === saved.childId ? saved : other)));
    setDraft(saved.childId, null);
    onSaved();
  }
  return (
    <>
      {drawn.map((screening) => {
        const child = findChild(family, screening.childId);
        return (
          child && (
            <ScreeningCard
              key={child.id}
              {...{ child, screening, onOutdated }}
              draft={drafts[child.id]}
              onDraft={(draft) => setDraft(child.id, draft)}
              onSaved={keep}
            />
          )
        );
      })}
      <LeaveDialog {...leaving} />
    </>
  );
}
