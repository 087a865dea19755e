import { childDay } from '@school-pickup/core/day/childDay';
import { findChild, schoolOf } from '@school-pickup/core/family';
import { checkRemoval } from '@school-pickup/core/rules/requests';
import { describeRequest } from '@school-pickup/core/wording/describe';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ChildHeading, FullDates } from '@/components/plans/ChildHeading';
import { CallButton } from '@/components/plans/CallButton';
import { Description } from '@/components/plans/Description';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Button, Card, Dialog, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { removeRequest } from '@/store/actions/requests';
import { selectDaySource } from '@/store/selectors';
import { SwipeToRemove } from './SwipeToRemove';

/** A saved request. `onRemoved` gets it in words, once the school no longer has it. */
export function RequestCard({ request, onRemoved }) {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const store = useStore();
  const source = useSelector(selectDaySource);
  const { family } = source;
  const fetchedAt = useSelector((state) => state.plans.fetchedAt);
  const canWrite = useCanWrite();
  const [asking, setAsking] = useState(false);
  const [fetchedAtTry, setFetchedAtTry] = useState(null);

  const child = findChild(family, request.childId);
  const school = schoolOf(family, child);
  const description = describeRequest(wording, request);
  const summary = `${child.firstName}, ${wording.date(request.date)}: ${description.title}`;
  const closed = checkRemoval(request, childDay(source, child, request.date));
  const ask = canWrite && !closed ? () => setAsking(true) : null;

  const removing = useAction(async () => {
    try {
      await dispatch(removeRequest(request.id));
      onRemoved(summary);
    } finally {
      setFetchedAtTry(store.getState().plans.fetchedAt);
      setAsking(false);
    }
  });
  // A later refresh that still lists the request is the check that could not be made at the time.
  const checkedSince = removing.error?.code === 'outcome_unknown' && fetchedAt !== fetchedAtTry;

  return (
    <>
      <SwipeToRemove onSwipe={ask}>
        <Card>
          <ChildHeading child={child} school={school} />
          <FullDates dates={[request.date]} />
          <Description description={description} kind={request.kind} />
          <WriteFailure
            error={checkedSince ? { code: 'not_shown_yet' } : removing.error}
            title={t('requests.notRemoved')}
            school={school}
          />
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
          {closed && closed.code !== 'day_past' && !removing.error && (
            <>
              <Text variant="label" className="text-amber-800">
                {wording.problem(closed)}
              </Text>
              <CallButton school={school} />
            </>
          )}
        </Card>
      </SwipeToRemove>
      <Dialog
        danger
        visible={asking && (Boolean(ask) || removing.busy)}
        title={t('requests.askTitle')}
        message={`${summary}\n\n${t('requests.askMessage')}`}
        confirmTitle={t('requests.remove')}
        cancelTitle={t('requests.keep')}
        busy={removing.busy}
        onConfirm={removing.run}
        onCancel={() => removing.busy || setAsking(false)}
      />
    </>
  );
}
