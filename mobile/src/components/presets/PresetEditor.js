import {
  PRESET_KINDS,
  atSchool,
  formForPreset,
  presetDays,
  presetWeek,
  readPreset,
} from '@school-pickup/core/editor/preset';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FillNotice } from '@/components/editor/FillNotice';
import { CheckContext } from '@/components/editor/FormField';
import { KindTabs } from '@/components/editor/KindTabs';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { Button, Card, ChipGroup, Screen, Text } from '@/components/ui';
import { UndatedFields } from '@/components/undated/UndatedFields';
import { UndatedForm } from '@/components/undated/UndatedForm';
import { UnsavedGuard } from '@/components/undated/UnsavedGuard';
import { useAction } from '@/hooks/useAction';
import { useEdit, useFormShape, useFormStore } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { createPreset, updatePreset } from '@/store/actions/presets';
import { selectFamily, selectReadOnly } from '@/store/selectors';
import { DeletePreset } from './DeletePreset';
import { NameField } from './NameField';

function Fields({ preset, start, href }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const family = useSelector(selectFamily);
  const others = useSelector((state) => state.presets).filter(({ id }) => id !== preset?.id);
  const readOnly = useSelector(selectReadOnly);
  const edit = useEdit();
  const formStore = useFormStore();
  const form = useFormShape();
  const [check, setCheck] = useState({});
  const [done, setDone] = useState(false);
  const days = presetDays(form, family);

  const saving = useAction(async () => {
    const { values, invalidIds } = readPreset(formStore.getState(), family, others);
    if (invalidIds.length) return setCheck({ checked: true, jump: { id: invalidIds[0] } });
    await dispatch(preset ? updatePreset(preset.id, values) : createPreset(values));
    setDone(true);
  });
  // Leave only after the leave guard has seen the save, or it would ask about unsaved work.
  useEffect(() => {
    if (done) router.dismissTo('/parent/presets');
  }, [done]);

  return (
    <CheckContext.Provider value={check}>
      <Screen
        title={t(preset ? 'presets.edit' : 'presets.add')}
        footer={
          <>
            <WriteFailure error={saving.error} title={t('presets.notSaved')} />
            <Button
              title={t('presets.save')}
              disabled={readOnly}
              busy={saving.busy || done}
              onPress={saving.run}
            />
          </>
        }
      >
        {readOnly && <WriteNotice />}
        <FillNotice skipped={start.skipped} />
        <Card>
          <NameField others={saving.busy || done ? [] : others} />
          <Text variant="label">{t('editor.kind')}</Text>
          <KindTabs kind={form.kind} kinds={PRESET_KINDS} />
          {family.schools.length > 1 && (
            <>
              <Text variant="label">{t('presets.school')}</Text>
              <ChipGroup
                label={t('presets.school')}
                choices={family.schools.map(({ id, name }) => ({ value: id, title: name }))}
                value={days[0].school.id}
                onChange={(schoolId) => edit(atSchool, family, schoolId)}
              />
            </>
          )}
        </Card>
        <UndatedFields form={form} family={family} days={days} listDays={presetWeek(form, family)} />
        {preset && <DeletePreset preset={preset} disabled={readOnly} onDeleted={() => setDone(true)} />}
      </Screen>
      <UnsavedGuard href={href} start={start} saved={done} />
    </CheckContext.Provider>
  );
}

/** Edits `preset`, or makes a new one without it. */
export function PresetEditor({ preset }) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const [start] = useState(() => formForPreset(preset, { family, wording }));
  const href = `/parent/presets/edit${preset ? `?id=${preset.id}` : ''}`;
  return (
    <UndatedForm form={start.form} href={href}>
      <Fields preset={preset} start={start} href={href} />
    </UndatedForm>
  );
}
