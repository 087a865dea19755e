import { fillForm } from '@school-pickup/core/editor/fill';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, Dialog, ListRow } from '@/components/ui';
import { KIND_ICONS } from '@/components/plans/Description';
import { useEdit, useFormStore } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';

/** Fills the form from a saved preset. `onApplied` gets what did not fit. */
export const ApplyPreset = memo(function ApplyPreset({ onApplied }) {
  const { t, wording } = useText();
  const source = usePlans();
  const presets = useSelector((state) => state.presets);
  const store = useFormStore();
  const edit = useEdit();
  const [choosing, setChoosing] = useState(false);
  if (!presets.length) return null;

  function apply(preset) {
    const { form, skipped } = fillForm(store.getState(), preset, {
      ...source,
      wording,
      onlyWhatFits: true,
    });
    edit(() => form);
    onApplied({ skipped });
    setChoosing(false);
  }

  return (
    <>
      <Button
        small
        variant="tinted"
        icon="bookmark-outline"
        title={t('editor.applyPreset')}
        onPress={() => setChoosing(true)}
      />
      <Dialog visible={choosing} title={t('editor.applyPreset')} onCancel={() => setChoosing(false)}>
        {presets.map((preset) => (
          <ListRow
            key={preset.id}
            icon={KIND_ICONS[preset.kind] ?? 'bookmark-outline'}
            title={preset.name}
            subtitle={t(`editor.kinds.${preset.kind}`)}
            onPress={() => apply(preset)}
          />
        ))}
      </Dialog>
    </>
  );
});
