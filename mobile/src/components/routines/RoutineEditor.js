import { formForRoutine, withWeekdays } from '@school-pickup/core/editor/routine';
import { readUndated, routineDays } from '@school-pickup/core/editor/undated';
import { routinePath } from '@school-pickup/core/links';
import { sameValues } from '@school-pickup/core/rules/fields';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { FillNotice } from '@/components/editor/FillNotice';
import { CheckContext } from '@/components/editor/FormField';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { Banner, Button, Screen } from '@/components/ui';
import { UndatedFields } from '@/components/undated/UndatedFields';
import { UndatedForm } from '@/components/undated/UndatedForm';
import { UnsavedGuard } from '@/components/undated/UnsavedGuard';
import { useEdit, useFormShape, useFormStore } from '@/hooks/useEditorForm';
import { useRoutineSave } from '@/hooks/useRoutineSave';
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
  const saving = useRoutineSave(child, form.seen);

  const { weekdays } = form;
  const days = routineDays(child, school, weekdays);
  const read = () => readUndated(formStore.getState(), family, days);
  const setWeekdays = (next) => edit(withWeekdays, next);
  const drop = (dropped) =>
    setWeekdays(weekdays.filter((weekday) => !dropped.some(({ hours }) => hours.weekday === weekday)));
  function review() {
    const [id] = read().invalidIds;
    setCheck({ checked: true, jump: id && { id } });
    setReviewing(!id);
  }

  // A refresh can alter the option under an open Review, which then gives way to the field in error.
  const { fields, invalidIds } = read();
  const saved =
    String(saving.saved?.weekdays) === String(weekdays) && sameValues(saving.saved.fields, fields);
  if (reviewing && invalidIds.length && !saved) setReviewing(false);

  return (
    <CheckContext.Provider value={check}>
      {reviewing ? (
        <RoutineReview {...{ child, weekdays, fields, saving, saved }} onEdit={() => setReviewing(false)} />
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
          {saving.saved && <Banner alert tone="success" message={t('routines.arrived')} />}
          <FillNotice skipped={start.skipped} />
          <WeekdayChips weekdays={weekdays} onChange={setWeekdays} />
          {weekdays.length > 0 && <UndatedFields {...{ form, family, days }} onDrop={drop} />}
        </Screen>
      )}
      <UnsavedGuard href={href} start={start} saved={saved} />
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
