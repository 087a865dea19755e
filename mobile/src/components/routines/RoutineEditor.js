import { formForRoutine } from '@school-pickup/core/editor/routine';
import { readUndated, routineDays } from '@school-pickup/core/editor/undated';
import { routinePath } from '@school-pickup/core/links';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { FillNotice } from '@/components/editor/FillNotice';
import { CheckContext } from '@/components/editor/FormField';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { Button, Screen } from '@/components/ui';
import { UndatedFields } from '@/components/undated/UndatedFields';
import { UndatedForm } from '@/components/undated/UndatedForm';
import { UnsavedGuard } from '@/components/undated/UnsavedGuard';
import { useEdit, useFormShape, useFormStore } from '@/hooks/useEditorForm';
import { useRoutines } from '@/hooks/useRoutines';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';
import { RoutineReview } from './RoutineReview';
import { WeekdayChips } from './WeekdayChips';

function Steps({ child, school, start, href }) {
  const { t } = useText();
  const family = useSelector(selectFamily);
  const edit = useEdit();
  const formStore = useFormStore();
  const form = useFormShape();
  const [check, setCheck] = useState({});
  const [reviewing, setReviewing] = useState(false);
  const [savedFields, setSavedFields] = useState(null);

  const { weekdays, seen } = form;
  const days = routineDays(child, school, weekdays);
  const read = () => readUndated(formStore.getState(), family, days);
  const setWeekdays = (next) => edit((current) => ({ ...current, weekdays: next }));
  const drop = (dropped) =>
    setWeekdays(weekdays.filter((weekday) => !dropped.some(({ hours }) => hours.weekday === weekday)));
  function review() {
    const [id] = read().invalidIds;
    setCheck({ checked: true, jump: id && { id } });
    setReviewing(!id);
  }

  // A refresh can alter the option under an open Review, which then gives way to the field in error.
  const { fields, invalidIds } = read();
  if (reviewing && invalidIds.length && !savedFields) setReviewing(false);

  return (
    <CheckContext.Provider value={check}>
      {reviewing ? (
        <RoutineReview
          {...{ child, weekdays, seen }}
          fields={savedFields ?? fields}
          onEdit={() => setReviewing(false)}
          onSaved={() => setSavedFields(fields)}
        />
      ) : (
        <Screen
          title={t('routines.editTitle')}
          subtitle={child.name}
          footer={
            <Button
              title={t('editor.review')}
              icon="arrow-forward"
              disabled={!weekdays.length}
              onPress={review}
            />
          }
        >
          <WriteNotice />
          <FillNotice skipped={start.skipped} />
          <WeekdayChips weekdays={weekdays} onChange={setWeekdays} />
          {weekdays.length > 0 && <UndatedFields {...{ form, family, days }} onDrop={drop} />}
        </Screen>
      )}
      <UnsavedGuard href={href} start={start} saved={Boolean(savedFields)} />
    </CheckContext.Provider>
  );
}

/** Sets one plan for some of `child`'s weekdays. A link's `params` only fill the form. */
export function RoutineEditor({ child, params }) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const { school, routineOn } = useRoutines(child);
  const [start] = useState(() => formForRoutine(params, child, routineOn, { family, wording }));
  const href = routinePath({ childId: child.id });
  return (
    <UndatedForm form={start.form} href={href}>
      <Steps child={child} school={school} start={start} href={href} />
    </UndatedForm>
  );
}
