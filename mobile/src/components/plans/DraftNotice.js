import { findChild, findOption } from '@school-pickup/core/family';
import { needsTheSchool } from '@school-pickup/core/rules/deadline';
import { describeItem, describePlan, inOneLine } from '@school-pickup/core/wording/describe';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { refresh } from '@/store/actions/refresh';
import { selectReadOnly } from '@/store/selectors';
import { draftsDiscarded, isEditable, mayStillLand } from '@/store/slices/draftsSlice';
import { openEditor } from '@/utils/navigation';
import { CallButton } from './CallButton';

/** A change that is not confirmed, with the plan that stands and what the parent can do about it. */
export function DraftNotice({
  draft,
  onEdit = () => openEditor({ draft: draft.item.key }),
  discardable = true,
  alike = 1,
}) {
  const { t, wording, explain } = useText();
  const dispatch = useDispatch();
  const { family, dayOf, now } = usePlans();
  const readOnly = useSelector(selectReadOnly);
  const checking = useSelector((state) => state.sync.refreshing);
  const { item, status } = draft;
  const child = findChild(family, item.childId);
  if (!child) return null;

  const day = dayOf(child, item.date);
  const { school, hours } = day;
  const description = describePlan(wording, day);
  const option = findOption(family, school.id, item.optionId);
  const asked = t('draft.asked', {
    date: wording.date(item.date, 'short'),
    change: inOneLine(describeItem(wording, { item, option, hours })),
  });
  if (status === 'submitting')
    return <Banner tone="neutral" icon="time-outline" title={t('draft.sending')} message={asked} />;

  const about = `${child.name}, ${wording.date(item.date)}`;
  const button = (name, onPress, props) => (
    <Button
      small
      variant="outline"
      title={t(name)}
      aria-label={`${t(name)}: ${about}`}
      onPress={onPress}
      {...props}
    />
  );
  const inTransit = mayStillLand(draft, now);
  const undecided = !isEditable(draft);
  const stands = inOneLine({
    ...description,
    details: description.details.filter(({ field }) => field !== 'dismissalTime'),
  });
  const lines = undecided
    ? [t('draft.mayBeSaved'), t('draft.lastKnown', { plan: stands })]
    : [status === 'failed' ? explain(draft) : t(inTransit ? 'draft.inTransit' : 'draft.missing')];

  return (
    <Banner
      tone={status === 'failed' ? 'danger' : 'warning'}
      title={
        status === 'failed'
          ? t('draft.failed', { plan: stands })
          : undecided
            ? t('draft.unknown')
            : t('draft.notFound', { plan: stands })
      }
      lines={[...lines, asked]}
    >
      {!readOnly &&
        status === 'unknown' &&
        button('draft.check', () => dispatch(refresh()), { busy: checking })}
      {!readOnly && !undecided && button('draft.edit', onEdit)}
      {!readOnly &&
        !undecided &&
        discardable &&
        !inTransit &&
        button('draft.discard', () => dispatch(draftsDiscarded([item.key])))}
      {!readOnly && !undecided && alike > 1 && (
        <Button
          small
          variant="outline"
          title={t('draft.editAlike', { count: alike })}
          onPress={() => openEditor({ draft: item.key, alike: 1 })}
        />
      )}
      {(status === 'unknown' || needsTheSchool(draft.code)) && <CallButton school={school} />}
    </Banner>
  );
}
