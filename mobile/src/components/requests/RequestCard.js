import { childDay } from '@school-pickup/core/day/childDay';
import { findChild } from '@school-pickup/core/family';
import { checkRemoval } from '@school-pickup/core/rules/requests';
import { describeRequest } from '@school-pickup/core/wording/describe';
import { CallButton } from '@/components/plans/CallButton';
import { ChildHeading, FullDates } from '@/components/plans/ChildHeading';
import { Description } from '@/components/plans/Description';
import { Button, Card, SwipeToRemove, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** A saved request, read from the day `source`. `onRemove` gets it with its `school` and a `summary` in words. */
export function RequestCard({ request, source, onRemove }) {
  const { t, wording } = useText();
  const day = childDay(source, findChild(source.family, request.childId), request.date);
  const { child, school } = day;
  const description = describeRequest(wording, request);
  const summary = `${child.name}, ${wording.date(request.date)}: ${description.title}`;
  const closed = checkRemoval(request, day);
  const ask = onRemove && !closed ? () => onRemove({ request, school, summary }) : null;

  return (
    <SwipeToRemove onSwipe={ask}>
      <Card>
        <ChildHeading child={child} school={school} />
        <FullDates dates={[request.date]} />
        <Description description={description} kind={request.kind} />
        {!closed && (
          <Button
            small
            variant="outline"
            icon="trash-outline"
            title={t('requests.remove')}
            aria-label={`${t('requests.remove')}: ${summary}`}
            disabled={!ask}
            onPress={ask}
          />
        )}
        {closed && closed.code !== 'day_past' && (
          <>
            <Text variant="label" className="text-amber-800">
              {wording.problem(closed)}
            </Text>
            <CallButton school={school} />
          </>
        )}
      </Card>
    </SwipeToRemove>
  );
}
