import { Box, Icon, Row, Text, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';

const MARKS = {
  open: <Box className="h-4 w-4 rounded border border-gray-300 bg-gray-100" />,
  closed: (
    <Text variant="caption" className="font-normal text-gray-500 line-through">
      12
    </Text>
  ),
  changed: <Box className="h-1.5 w-1.5 rounded-full bg-indigo-600" />,
  unusual: <Icon name="time" size={15} ink="amber-700" />,
  today: <Box className="h-4 w-4 rounded border-2 border-indigo-600" />,
};

/** Hidden from screen readers, which hear these facts in each day's own name. */
export function Legend() {
  const { t } = useText();
  return (
    <Wrap aria-hidden className="gap-x-4 border-t border-gray-100 px-2 pb-1 pt-3">
      {Object.entries(MARKS).map(([name, mark]) => (
        <Row key={name} className="max-w-full gap-1.5">
          {mark}
          <Text variant="secondary" className="shrink">
            {t(`calendar.legend.${name}`)}
          </Text>
        </Row>
      ))}
    </Wrap>
  );
}
