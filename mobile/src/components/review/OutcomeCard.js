import { byChildren } from '@school-pickup/core/review/groups';
import { describeAlert } from '@school-pickup/core/wording/describe';
import { useDispatch } from 'react-redux';
import { CallButton } from '@/components/plans/CallButton';
import { Description } from '@/components/plans/Description';
import { Banner, Box, Button, ButtonRow, Card, Icon, Row, Text } from '@/components/ui';
import { asEntered, useChangeWording } from '@/hooks/useChangeWording';
import { STATE_LOOKS, useOutcomeWording, wantsACall } from '@/hooks/useOutcomeWording';
import { useText } from '@/hooks/useText';
import { draftsDiscarded } from '@/store/slices/draftsSlice';
import { TONES } from '@/utils/theme';
import { WhoAndWhen, groupKey } from './WhoAndWhen';

function Saved({ outcomes }) {
  const { t, wording } = useText();
  const { asked } = useChangeWording();
  const [first] = outcomes;
  const { description, kind } = asked(outcomes);
  const title = kind === 'remove' ? t('result.removed', { count: outcomes.length }) : description.title;
  const alerts = first.alerts.map((alert) => describeAlert(wording, alert, first));
  return (
    <>
      <Description large kind={kind} description={{ ...description, title }} />
      {alerts.length > 0 && <Banner tone="warning" lines={alerts} />}
    </>
  );
}

/** What stands comes first, so that what was only asked for is never taken for the plan. */
function NotConfirmed({ outcomes }) {
  const { t } = useText();
  const { asked } = useChangeWording();
  const { title, lines } = useOutcomeWording().explainOutcome(outcomes[0]);
  return (
    <Box className="gap-1 border-t border-gray-100 pt-3">
      <Text variant="section">{title}</Text>
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <Box className="mt-1 rounded-xl bg-gray-100 p-3">
        <Text>{t('draft.asked', { change: asEntered(asked(outcomes).description) })}</Text>
      </Box>
    </Box>
  );
}

/** Sent changes that fared alike. Where someone else's change came first, the parent chooses between the two. */
export function OutcomeCard({ outcomes, onReplace }) {
  const { t } = useText();
  const { about } = useChangeWording();
  const dispatch = useDispatch();
  const [first] = outcomes;
  const { state, draft } = first;
  const { icon, tone } = STATE_LOOKS[state];
  const saved = state === 'confirmed';
  const choice = (title, onPress) => (
    <Button
      small
      variant="outline"
      title={title}
      aria-label={`${title}: ${about(outcomes)}`}
      onPress={onPress}
    />
  );

  return (
    <Card>
      <Row className="gap-1.5">
        <Icon name={icon} size={18} ink={TONES[tone].ink} />
        <Text variant="label" heading={2} className={`flex-1 text-${TONES[tone].ink}`}>
          {t(`result.state.${state}`)}
        </Text>
      </Row>
      {saved && <Saved outcomes={outcomes} />}
      {byChildren(outcomes).map((days) => (
        <WhoAndWhen key={groupKey(days)} ruled={saved} days={days} />
      ))}
      {!saved && <NotConfirmed outcomes={outcomes} />}
      {draft.code === 'plan_changed' && (
        <ButtonRow>
          {choice(t('result.keepTheirs'), () =>
            dispatch(draftsDiscarded(outcomes.map(({ item }) => item.key))),
          )}
          {choice(t('result.useMine'), () => onReplace(outcomes))}
        </ButtonRow>
      )}
      {wantsACall(first) && <CallButton school={first.school} />}
    </Card>
  );
}
