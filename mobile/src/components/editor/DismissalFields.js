import { openDaysOf } from '@school-pickup/core/editor/days';
import { choiceGroups, chosenChildren, toggleSplit } from '@school-pickup/core/editor/form';
import { namesIn } from '@school-pickup/core/wording/formErrors';
import { memo } from 'react';
import { Box, SwitchRow, Text } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useText } from '@/hooks/useText';
import { OptionChoice } from './OptionChoice';

/** A choice of option for each school, or for each child where the parent has split the siblings. */
export const DismissalFields = memo(function DismissalFields({ family, days, ...selection }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const children = chosenChildren(selection, family);
  const groups = choiceGroups(selection, family)
    .map((group) => ({ ...group, days: openDaysOf(days, group.children) }))
    .filter((group) => group.days.length > 0);

  return groups.map(({ groupId, school, days: own, children: sharing }, index) => {
    const firstAtSchool = groups.findIndex((group) => group.school === school) === index;
    const siblings = children.filter((child) => child.schoolId === school.id).length > 1;
    const label = t('editor.optionFor', { names: namesIn(wording, own) });
    return (
      // A school's first group keeps its key when it is split, so that the switch keeps its focus.
      <Box key={firstAtSchool ? school.id : groupId} className="gap-2">
        {firstAtSchool && siblings && (
          <SwitchRow
            title={t('editor.split')}
            value={selection.splitSchoolIds.includes(school.id)}
            onChange={() => choose(toggleSplit, family, school.id)}
          />
        )}
        {sharing.length < children.length && (
          <Box className="pt-1">
            <Text variant="section" heading={2}>
              {label}
            </Text>
            <Text variant="secondary">{school.name}</Text>
          </Box>
        )}
        <OptionChoice {...{ family, groupId, label }} days={own} />
      </Box>
    );
  });
});
