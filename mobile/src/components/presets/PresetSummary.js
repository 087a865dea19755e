import { savedOption } from '@school-pickup/core/day/childDay';
import { describeItem, inOneLine } from '@school-pickup/core/wording/describe';
import { useSelector } from 'react-redux';
import { KIND_ICONS } from '@/components/plans/Description';
import { ListRow } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

/** A preset's name and what it fills in, with the school that its option belongs to. */
export function PresetSummary({ preset: { name, kind, schoolId, fields }, onPress }) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const option = savedOption(family, schoolId, fields);
  const school = kind === 'dismissal' && family.schools.find(({ id }) => id === schoolId);
  const change = inOneLine(describeItem(wording, { item: { ...fields, kind }, option, hours: {} }));
  return (
    <ListRow
      icon={KIND_ICONS[option?.kind ?? kind] ?? 'bookmark-outline'}
      title={name}
      subtitle={school ? `${change}\n${school.name}` : change}
      onPress={onPress}
    />
  );
}
