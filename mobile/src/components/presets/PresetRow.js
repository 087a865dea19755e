import { findOption } from '@school-pickup/core/family';
import { describeItem, inOneLine } from '@school-pickup/core/wording/describe';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { KIND_ICONS } from '@/components/plans/Description';
import { Card, ListRow } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

export function PresetRow({ preset: { id, name, kind, schoolId, fields } }) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const option = findOption(family, schoolId, fields.optionId);
  const school = family.schools.length > 1 && family.schools.find((other) => other.id === schoolId);
  const change = inOneLine(describeItem(wording, { item: { ...fields, kind }, option, hours: {} }));
  return (
    <Card>
      <ListRow
        icon={KIND_ICONS[option?.kind ?? kind] ?? 'bookmark-outline'}
        title={name}
        subtitle={school ? `${change}\n${school.name}` : change}
        onPress={() => router.push({ pathname: '/parent/presets/edit', params: { id } })}
      />
    </Card>
  );
}
