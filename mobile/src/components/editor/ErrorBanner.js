import { needsTheSchool } from '@school-pickup/core/rules/deadline';
import { describeFormError } from '@school-pickup/core/wording/formErrors';
import { describePlan, inOneLine } from '@school-pickup/core/wording/describe';
import { DropButtons } from '@/components/fields/DropButtons';
import { CallButton } from '@/components/plans/CallButton';
import { Banner } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';

const MOST_PLANS_SHOWN = 6;

/** An error's message. When only the school can help, it adds the plans that stand and the call button. */
export function ErrorBanner({ error, onDrop, children }) {
  const { t, wording } = useText();
  const { dayOf } = usePlans();
  const closed = needsTheSchool(error.problem.code);
  const stands = (closed ? error.days.slice(0, MOST_PLANS_SHOWN) : []).map(({ child, date }) =>
    t('editor.stands', {
      name: child.name,
      date: wording.date(date, 'short'),
      plan: inOneLine(describePlan(wording, dayOf(child, date))),
    }),
  );
  return (
    <Banner
      alert
      tone="danger"
      icon={closed ? 'lock-closed-outline' : undefined}
      title={describeFormError(wording, error)}
      lines={stands}
    >
      {children}
      <DropButtons errors={[error]} onDrop={onDrop} />
      {closed && <CallButton school={error.days[0].school} />}
    </Banner>
  );
}
