import { useLocalSearchParams } from 'expo-router';
import { EditorForLink } from '@/components/editor/EditorForLink';

export default function Change() {
  const params = useLocalSearchParams();
  // A new link starts a new form.
  return (
    <EditorForLink
      key={JSON.stringify(
        Object.entries(params)
          .filter(([, value]) => value)
          .sort(),
      )}
      params={params}
    />
  );
}
