import { toggleChild } from '@school-pickup/core/editor/form';
import { memo, useRef } from 'react';
import { Avatar } from '@/components/plans/Avatar';
import { Box, Chip, FieldLine, Wrap } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useReveal } from '@/hooks/useReveal';
import { useText } from '@/hooks/useText';
import { useCheck } from './FormField';

export const ChildChips = memo(function ChildChips({ family, childIds }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const ref = useRef(null);
  const { checked, focusRequest } = useCheck('children');
  useReveal(ref, { focusRequest });
  const missing = !childIds.length && wording.problem({ code: 'children_required' });
  return (
    <Box ref={ref} className="gap-1">
      <Wrap role="group" aria-label={t('editor.children')}>
        {family.children.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            title={name}
            aria-label={name}
            checked={childIds.includes(id)}
            onPress={() => choose(toggleChild, id)}
          >
            <Avatar childId={id} size={26} />
          </Chip>
        ))}
      </Wrap>
      <FieldLine error={checked && missing} hint={missing} />
    </Box>
  );
});
