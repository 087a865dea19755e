import { isAnswered } from '@school-pickup/core/day/screening';
import { followScreening } from '@school-pickup/core/editor/screeningForm';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Banner, Box, Button, ChipGroup, FieldLine, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { submitScreening } from '@/store/actions/screenings';

// The day ended, the school changed its questions, or other answers were saved first.
const OUTDATED = ['screening_outdated', 'answers_missing', 'screening_changed'];

/** `savedAnswer` is given in a conflict, and shows where it is not the parent's own. */
function Question({ text, answer, savedAnswer, missing, disabled, onAnswer }) {
  const { t } = useText();
  const choices = [
    { value: true, title: t('health.yes') },
    { value: false, title: t('health.no') },
  ];
  const saved = savedAnswer !== answer && choices.find(({ value }) => value === savedAnswer);
  return (
    <Box className="gap-2 border-t border-gray-100 pt-3">
      <Text variant="strong">{text}</Text>
      <ChipGroup label={text} choices={choices} value={answer} disabled={disabled} onChange={onAnswer} />
      {saved && (
        <Text variant="label" className="text-amber-700">
          {t('health.savedAnswer', { answer: saved.title })}
        </Text>
      )}
      <FieldLine error={missing && t('health.missing')} />
    </Box>
  );
}

/** The questions of one screening. `form` comes from core's `followScreening`, and `onForm(null)` closes it. */
export function ScreeningForm({ child, school, screening, form, onForm, onSaved, onOutdated }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const canWrite = useCanWrite();
  const [checked, setChecked] = useState(false);
  const { answers, notice } = form;
  const conflict = notice === 'conflict';

  const sending = useAction(async () => {
    const complete = screening.questions.every((question) => isAnswered(answers, question));
    setChecked(!complete);
    if (!complete) return;
    onForm({ ...form, sent: true });
    try {
      onSaved(await dispatch(submitScreening(screening, answers)));
      onForm(null);
    } catch (error) {
      if (!OUTDATED.includes(error.code)) throw error;
      // A newer screening gives the form a notice that says what changed. Without one, show the refusal.
      const current = (await onOutdated())?.find(({ childId }) => childId === child.id);
      if (!current || !followScreening({ ...form, sent: true }, current)?.notice) throw error;
    }
  });
  const named = (key) => ({ title: t(key), 'aria-label': `${t(key)}, ${child.name}` });

  return (
    <>
      {notice && <Banner alert tone="warning" message={t(`health.notice.${notice}`)} />}
      {screening.questions.map((question) => (
        <Question
          key={question.id}
          text={question.text}
          answer={answers[question.id]}
          savedAnswer={conflict ? screening.answers[question.id] : undefined}
          missing={checked && !isAnswered(answers, question)}
          disabled={sending.busy}
          onAnswer={(answer) => onForm({ ...form, answers: { ...answers, [question.id]: answer } })}
        />
      ))}
      <WriteFailure error={sending.error} title={t('health.notSent')} school={school} />
      {conflict && (
        <Button {...named('health.keepSaved')} disabled={sending.busy} onPress={() => onForm(null)} />
      )}
      <Button
        {...named(conflict ? 'health.replaceSaved' : 'health.submit')}
        variant={conflict ? 'outline' : undefined}
        disabled={!canWrite}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );
}
