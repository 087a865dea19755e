import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { RequestList } from '@/components/requests/RequestList';
import { Banner, Button } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { openEditor } from '@/utils/navigation';

export default function Requests() {
  const { t } = useText();
  const canWrite = useCanWrite();
  const [removed, setRemoved] = useState(null);
  // On coming back from the editor, the same request may be saved again.
  useFocusEffect(useCallback(() => () => setRemoved(null), []));

  return (
    <FamilyScreen
      title={t('requests.title')}
      footer={
        <>
          {removed && <Banner alert tone="success" title={t('requests.removed')} message={removed} />}
          <Button
            icon="add"
            title={t('requests.add')}
            disabled={!canWrite}
            onPress={() => openEditor({ kind: 'late' })}
          />
        </>
      }
    >
      <RequestList onRemoved={setRemoved} />
    </FamilyScreen>
  );
}
