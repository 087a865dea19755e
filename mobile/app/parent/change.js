import { useLocalSearchParams } from 'expo-router';
import { ChangeEditor } from '@/components/editor/ChangeEditor';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { Loading, Screen } from '@/components/ui';
import { useEditorStart } from '@/hooks/useEditorStart';
import { useText } from '@/hooks/useText';

function EditorFor({ params }) {
  const { t } = useText();
  const start = useEditorStart(params);
  if (start) return <ChangeEditor start={start} />;
  return (
    <Screen title={t('editor.title')}>
      <FamilyGate>
        <Loading />
      </FamilyGate>
    </Screen>
  );
}

export default function Change() {
  const params = useLocalSearchParams();
  // A new link starts a new form.
  return (
    <EditorFor
      key={JSON.stringify(
        Object.entries(params)
          .filter(([, value]) => value)
          .sort(),
      )}
      params={params}
    />
  );
}
