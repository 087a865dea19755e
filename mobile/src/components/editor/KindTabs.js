import { pickKind } from '@school-pickup/core/editor/amend';
import { chunks } from '@school-pickup/core/lists';
import { CHANGE_KINDS } from '@school-pickup/core/rules/item';
import { memo } from 'react';
import { KIND_ICONS } from '@/components/plans/Description';
import { Box, Icon, Text, Touchable } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useText } from '@/hooks/useText';

export const KindTabs = memo(function KindTabs({ kind, kinds = CHANGE_KINDS }) {
  const { t } = useText();
  const choose = useChoose();
  const tab = (value) => (
    <Touchable
      key={value}
      role="radio"
      aria-checked={value === kind}
      onPress={() => choose(pickKind, value)}
      className={[
        'max-w-full grow items-center justify-center gap-0.5 rounded-xl border-[1.5px] px-1',
        value === kind ? 'border-indigo-600 bg-white' : 'border-transparent',
      ]}
    >
      <Icon
        name={KIND_ICONS[value] ?? 'exit-outline'}
        size={18}
        ink={value === kind ? 'indigo-700' : 'gray-600'}
      />
      <Text
        variant="caption"
        className={['max-w-full text-center', value === kind ? 'text-indigo-700' : 'text-gray-700']}
      >
        {t(`editor.kinds.${value}`)}
      </Text>
    </Touchable>
  );
  return (
    <Box
      role="radiogroup"
      aria-label={t('editor.kind')}
      className="flex-row flex-wrap rounded-xl bg-gray-200"
    >
      {/* In pairs, so that four tabs that do not fit one row break into two even ones. */}
      {chunks(kinds, 2).map((pair) => (
        <Box
          key={pair[0]}
          className={['max-w-full flex-row flex-wrap', pair.length > 1 ? 'grow-[2]' : 'grow']}
        >
          {pair.map(tab)}
        </Box>
      ))}
    </Box>
  );
});
