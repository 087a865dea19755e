import { fitsOneForm } from '@school-pickup/core/review/formForItems';
import { unconfirmedItems } from '@school-pickup/core/review/outcomes';
import { needsTheSchool } from '@school-pickup/core/rules/deadline';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { canDiscard, discardSend } from '@/store/actions/drafts';
import { refresh } from '@/store/actions/refresh';
import { selectMinute, selectReadOnly } from '@/store/selectors';

/**
 * What can be done about a send's drafts, always to all of them together. `about` ends each button's spoken
 * name, and children are further buttons.
 */
export function DraftActions({ sendId, about, onReview, onEdit, children }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const now = useSelector(selectMinute);
  const readOnly = useSelector(selectReadOnly);
  const drafts = useSend(sendId);
  const checking = useAction(() => dispatch(refresh()));
  const items = readOnly ? [] : unconfirmedItems(drafts);
  const count = items.length;
  const worthResending = drafts.some(({ status, code }) => status !== 'confirmed' && !needsTheSchool(code));

  const actions = [
    drafts.some(({ status }) => status === 'unknown') && {
      title: t('draft.check'),
      busy: checking.busy,
      onPress: checking.run,
    },
    worthResending && { title: t('draft.resend', { count }), onPress: onReview },
    fitsOneForm(items) && { title: t('draft.edit'), onPress: onEdit },
    drafts.filter((draft) => canDiscard(draft, now)).length === count && {
      title: t('draft.discard', { count }),
      onPress: () => dispatch(discardSend(sendId)),
    },
  ].filter((action) => action && count > 0);

  return (
    <ButtonRow>
      {actions.map((action) => (
        <Button
          key={action.title}
          small
          variant="outline"
          className="min-w-[45%] basis-auto"
          aria-label={about && `${action.title}: ${about}`}
          {...action}
        />
      ))}
      {children}
    </ButtonRow>
  );
}
