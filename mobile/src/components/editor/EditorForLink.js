import { FamilyGate } from '@/components/plans/FamilyGate';
import { Loading, Screen } from '@/components/ui';
import { useEditorStart } from '@/hooks/useEditorStart';
import { useText } from '@/hooks/useText';
import { ChangeEditor } from './ChangeEditor';

/** The Change Editor as a link's `params` fill it, once there is a family to judge them by. */
export function EditorForLink({ params }) {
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
