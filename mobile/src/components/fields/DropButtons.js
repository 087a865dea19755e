import { datesIn, namesIn } from '@school-pickup/core/wording/issues';
import { Button, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** Offers to leave out the children's dates that each issue is about, when others would remain. */
export function DropButtons({ issues, onDrop }) {
  const { t, wording } = useText();
  const droppable = issues.filter((issue) => issue.droppable);
  if (!onDrop || !droppable.length) return null;
  return (
    <Wrap className="max-w-full">
      {droppable.map(({ slots }, index) => (
        <Button
          key={index}
          small
          variant="outline"
          icon="close-circle-outline"
          title={t('editor.drop', { dates: datesIn(wording, slots), names: namesIn(wording, slots) })}
          onPress={() => onDrop(slots)}
        />
      ))}
    </Wrap>
  );
}
