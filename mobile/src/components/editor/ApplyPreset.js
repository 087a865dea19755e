import { applyPreset } from '@school-pickup/core/editor/preset';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { PresetSummary } from '@/components/presets/PresetSummary';
import { Dialog, Icon, Text, Touchable } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useFormStore } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';

/** Fills the form from a saved preset. `onApplied` gets what did not fit. */
export const ApplyPreset = memo(function ApplyPreset({ onApplied }) {
  const { t, wording } = useText();
  const source = usePlans();
  const presets = useSelector((state) => state.presets);
  const formStore = useFormStore();
  const choose = useChoose();
  const [choosing, setChoosing] = useState(false);
  if (!presets.length) return null;

  function apply(preset) {
    const { form, skipped } = applyPreset(formStore.getState(), preset, { ...source, wording });
    choose(() => form);
    onApplied({ skipped });
    setChoosing(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('editor.applyPreset')}
        className="items-center justify-center rounded-xl bg-indigo-50 px-2"
        onPress={() => setChoosing(true)}
      >
        <Icon name="bookmark-outline" size={18} ink="indigo-700" />
        <Text variant="caption" className="text-indigo-700">
          {t('editor.preset')}
        </Text>
      </Touchable>
      <Dialog visible={choosing} title={t('editor.applyPreset')} onCancel={() => setChoosing(false)}>
        {presets.map((preset) => (
          <PresetSummary key={preset.id} preset={preset} onPress={() => apply(preset)} />
        ))}
      </Dialog>
    </>
  );
});
