import { byChildren } from '@school-pickup/core/review/groups';
import { useState } from 'react';
import { Button } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { KeepOrReplace } from './KeepOrReplace';
import { groupKey } from './WhoAndWhen';

const MOST_QUESTIONS = 6;

const isConflict = ({ overwrite }) => overwrite.conflict;

/**
 * A card's Keep or Replace questions. Many earlier changes are asked about together, unless the parent wants
 * them apart. A day that has changed since the parent began always has its own question.
 */
export function Overwrites({ card: { overwrite, changes }, onAnswer }) {
  const { t } = useText();
  const [apart, setApart] = useState(false);
  const conflicts = overwrite.filter(([day]) => isConflict(day));
  const ask = (groups, mixed) =>
    groups.map((days) => <KeepOrReplace key={groupKey(days)} {...{ days, mixed, onAnswer }} />);

  if (apart || overwrite.length - conflicts.length <= MOST_QUESTIONS) return ask(overwrite);
  const earlier = changes.filter((change) => change.overwrite && !isConflict(change));
  return (
    <>
      {ask(conflicts)}
      {ask(byChildren(earlier), true)}
      <Button small variant="outline" title={t('review.askApart')} onPress={() => setApart(true)} />
    </>
  );
}
