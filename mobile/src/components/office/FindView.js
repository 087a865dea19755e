import { searchRows } from '@school-pickup/core/office/sections';
import { useState } from 'react';
import { Field } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { Answered } from './Answered';
import { openPhonedChange } from './navigation';
import { RowButton, TableSection, childColumns } from './Table';
import { useRoster } from './useAnswer';

const guardianNames = ({ guardians }) => guardians.map(({ name, email }) => name ?? email);

/** Finds the child whom a caller is phoning about. */
export function FindView() {
  const { t } = useText();
  const answer = useRoster();
  const [typed, setTyped] = useState('');
  const found = searchRows(answer.reply?.children ?? [], typed, (child) => [
    ...[child.name, child.childId, child.homeroom],
    ...guardianNames(child),
  ]);
  return (
    <>
      <Field
        autoFocus
        autoComplete="off"
        icon="search"
        label={t('officeChild.find')}
        hint={t('officeChild.findHint')}
        value={typed}
        onChangeText={setTyped}
      />
      <Answered answer={answer}>
        <TableSection
          title={t('officeChild.children')}
          empty={t('office.noMatch')}
          rows={found}
          most={20}
          columns={[
            ...childColumns(t),
            { title: t('officeChild.id'), width: '12%', cell: ({ childId }) => childId },
            { title: t('officeChild.guardians'), cell: (child) => guardianNames(child).join(', ') },
            {
              title: t('office.action'),
              width: '20%',
              cell: ({ childId, name }) => (
                <RowButton
                  title={t('officeChild.change')}
                  about={name}
                  onPress={() => openPhonedChange({ child: childId })}
                />
              ),
            },
          ]}
        />
      </Answered>
    </>
  );
}
