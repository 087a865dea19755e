import { schoolOf } from '@school-pickup/core/family';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChildHeading, FullDates } from '@/components/plans/ChildHeading';
import { CallButton } from '@/components/plans/CallButton';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Badge, Banner, Box, Button, Card, ChipGroup, FieldLine, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { submitScreening } from '@/store/actions/screenings';
import { selectFamily } from '@/store/selectors';

function Question({ text, answer, missing, disabled, onAnswer }) {
  const { t } = useText();
  const choices = [
    { value: true, title: t('health.yes') },
    { value: false, title: t('health.no') },
  ];
  return (
    <Box className="gap-2 border-t border-gray-100 pt-3">
      <Text variant="strong">{text}</Text>
      <ChipGroup label={text} choices={choices} value={answer} disabled={disabled} onChange={onAnswer} />
      <FieldLine error={missing && t('health.missing')} />
    </Box>
  );
}

function Result({ status, child, school }) {
  const { t } = useText();
  const isSample = useSelector((state) => state.session.isSample);
  const cleared = status === 'cleared';
  return (
    <Banner
      alert
      tone={cleared ? 'success' : 'danger'}
      title={t(`health.status.${status}`)}
      lines={[t(`health.result.${status}`, { name: child.firstName }), isSample && t('result.sample')]}
    >
      {!cleared && school.phone && <CallButton school={school} />}
    </Banner>
  );
}

/** One child's screening. `draft` holds the answers not yet sent, and shows the questions while it is set. */
export function ScreeningCard({ child, screening, draft, onDraft, onSaved, onOutdated }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const school = schoolOf(useSelector(selectFamily), child);
  const canWrite = useCanWrite();
  const [checked, setChecked] = useState(false);
  const { questions, status } = screening;
  const answered = status === 'cleared' || status === 'notCleared';
  const isMissing = ({ id }) => typeof draft[id] !== 'boolean';

  const sending = useAction(async () => {
    setChecked(questions.some(isMissing));
    if (questions.some(isMissing)) return;
    const answers = Object.fromEntries(questions.map(({ id }) => [id, draft[id]]));
    try {
      onSaved(await dispatch(submitScreening(screening, answers)));
    } catch (error) {
      // The day turned over, or the school changed its questions.
      if (['screening_outdated', 'answers_missing'].includes(error.code)) return onOutdated();
      throw error;
    }
  });
  const action = (name, props) => (
    <Button title={t(name)} aria-label={`${t(name)}, ${child.firstName}`} disabled={!canWrite} {...props} />
  );

  return (
    <Card>
      <ChildHeading
        child={child}
        school={school}
        badge={!answered && <Badge tone="warning" title={t('health.status.pending')} />}
      />
      <FullDates dates={[screening.date]} />
      {draft ? (
        <>
          {questions.map((question) => (
            <Question
              key={question.id}
              text={question.text}
              answer={draft[question.id]}
              missing={checked && isMissing(question)}
              disabled={sending.busy}
              onAnswer={(answer) => onDraft({ ...draft, [question.id]: answer })}
            />
          ))}
          <WriteFailure error={sending.error} title={t('health.notSent')} school={school} />
          {action('health.submit', { busy: sending.busy, onPress: sending.run })}
        </>
      ) : (
        <>
          {answered && <Result status={status} child={child} school={school} />}
          {action(answered ? 'health.change' : 'health.answer', {
            small: true,
            variant: answered ? 'outline' : 'tinted',
            onPress: () => onDraft(screening.answers),
          })}
        </>
      )}
    </Card>
  );
}
