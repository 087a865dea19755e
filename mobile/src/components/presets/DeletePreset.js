import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { Button, Dialog } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { deletePreset } from '@/store/actions/presets';

export function DeletePreset({ preset, disabled, onDeleted }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const deleting = useAction(async () => {
    await dispatch(deletePreset(preset.id));
    setAsking(false);
    onDeleted();
  });
  return (
    <>
      <Button
        variant="outline"
        icon="trash-outline"
        title={t('presets.deleteThis')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <Dialog
        danger
        visible={asking}
        title={t('presets.askTitle')}
        message={t('presets.askMessage', { name: preset.name })}
        confirmTitle={t('presets.delete')}
        busy={deleting.busy}
        onConfirm={deleting.run}
        onCancel={() => setAsking(false)}
      >
        <WriteFailure error={deleting.error} title={t('presets.notDeleted')} />
      </Dialog>
    </>
  );
}
