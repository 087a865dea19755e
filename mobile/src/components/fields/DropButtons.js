import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { Button, ButtonRow } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** Offers to leave out the children's dates that each error is about, when others would remain. */
export function DropButtons({ errors, onDrop }) {
  const { t, wording } = useText();
  const droppable = errors.filter((error) => error.droppable);
  if (!onDrop || !droppable.length) return null;
  return (
    <ButtonRow>
      {droppable.map(({ days }, index) => (
        <Button
          key={index}
          small
          variant="outline"
          icon="close-circle-outline"
          title={t('editor.drop', { dates: datesIn(wording, days), names: namesIn(wording, days) })}
          onPress={() => onDrop(days)}
        />
      ))}
    </ButtonRow>
  );
}
