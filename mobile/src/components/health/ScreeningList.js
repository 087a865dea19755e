import { findChild } from '@school-pickup/core/family';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { LeaveDialog } from '@/components/ui';
import { useFirstThenAll } from '@/hooks/useFirstThenAll';
import { useKeepOnExpiry } from '@/hooks/useInterruption';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { selectFamily } from '@/store/selectors';
import { ScreeningCard } from './ScreeningCard';

const ABOVE_THE_FOLD = 3;

export const HEALTH_HREF = '/parent/health';

/** Answers that were `kept` hold only while their screening's day, questions and result are the same. */
function startingDrafts(loaded, kept) {
  const unchanged = new Set(kept?.screenings.map((screening) => JSON.stringify(screening)));
  const resumed = loaded
    .filter((screening) => unchanged.has(JSON.stringify(screening)) && kept.drafts[screening.childId])
    .map(({ childId }) => [childId, kept.drafts[childId]]);
  if (resumed.length) return Object.fromEntries(resumed);
  const first = loaded.find(({ status }) => status === 'pending');
  return first ? { [first.childId]: first.answers } : {};
}

/** The `loaded` screenings and the answers given since. The first unanswered one starts open. */
export function ScreeningList({ loaded, kept, onOutdated, onSaved }) {
  const family = useSelector(selectFamily);
  const [screenings, setScreenings] = useState(loaded);
  const [drafts, setDrafts] = useState(() => startingDrafts(loaded, kept));
  const setDraft = (childId, draft) => setDrafts((all) => ({ ...all, [childId]: draft }));
  const unsent = screenings.some(
    ({ childId, answers }) => drafts[childId] && !shallowEqual(drafts[childId], answers),
  );
  const leaving = useLeaveGuard(unsent);
  useKeepOnExpiry(HEALTH_HREF, () => unsent && { screenings, drafts });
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
