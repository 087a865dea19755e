import { choiceGroups, chosenChildren, toggleSplit } from '@school-pickup/core/editor/form';
import { openDaysOf } from '@school-pickup/core/editor/days';
import { SwitchRow } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { ChoiceGroup } from './ChoiceGroup';

export function DismissalFields({ form, family, days }) {
  const { t } = useText();
  const edit = useEdit();
  const groups = choiceGroups(form, family)
    .map((group) => ({ ...group, days: openDaysOf(days, group.children) }))
    .filter((group) => group.days.length > 0);

  return groups.map(({ groupId, school, days: own }, index) => {
    const firstAtSchool = groups.findIndex((group) => group.school === school) === index;
    const siblings = chosenChildren(form, family).filter((child) => child.schoolId === school.id).length > 1;
    return (
      // A school's first group keeps its key when it is split, so that the switch keeps its focus.
      <ChoiceGroup
        key={firstAtSchool ? school.id : groupId}
        {...{ family, groupId, school }}
        days={own}
        choice={form.choices[groupId]}
      >
        {firstAtSchool && siblings && (
          <SwitchRow
            title={t('editor.split')}
            value={form.splitSchoolIds.includes(school.id)}
            onChange={() => edit(toggleSplit, family, school.id)}
          />
        )}
      </ChoiceGroup>
    );
  });
}
