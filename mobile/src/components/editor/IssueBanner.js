import { describeIssue } from '@school-pickup/core/wording/issues';
import { inOneLine } from '@school-pickup/core/wording/describe';
import { DropButtons } from '@/components/fields/DropButtons';
import { CallButton } from '@/components/plans/CallButton';
import { Banner } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';

const ONLY_THE_SCHOOL_CAN_HELP = [
  'deadline_passed',
  'option_deadline_passed',
  'day_past',
  'zone_unreadable',
  'options_none',
];
const MOST_PLANS_SHOWN = 6;

/** An issue's message. When only the school can help, it adds the plans that stand and the call button. */
export function IssueBanner({ issue, onDrop, children }) {
  const { t, wording } = useText();
  const { standing } = usePlans();
  const closed = ONLY_THE_SCHOOL_CAN_HELP.includes(issue.problem.code);
  const stands = (closed ? issue.slots.slice(0, MOST_PLANS_SHOWN) : []).map(({ child, date }) =>
    t('editor.stands', {
      name: child.firstName,
      date: wording.date(date, 'short'),
      plan: inOneLine(standing(child, date).description),
    }),
  );
  return (
    <Banner
      alert
      tone="danger"
      icon={closed ? 'lock-closed-outline' : undefined}
      title={describeIssue(wording, issue)}
      lines={stands}
    >
      {children}
      <DropButtons issues={[issue]} onDrop={onDrop} />
      {closed && <CallButton school={issue.slots[0].school} />}
    </Banner>
  );
}
