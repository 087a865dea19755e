import { groupBy } from '@school-pickup/core/lists';
import { inFilingOrder } from '@school-pickup/core/office/sections';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Box, Button, Dialog, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectSchool } from '@/store/office/officeSlice';
import { Answered } from './Answered';
import { guardianColumn } from './Guardians';
import { LinkButtons, LinksOutcome, useLinks } from './Links';
import { RosterUpload } from './RosterUpload';
import { TableSection, childColumns } from './Table';
import { useRoster } from './useAnswer';

const ROWS_AT_FIRST = 8;

/** The guardians who have not signed in, by their first child's homeroom, which is how letters are handed out. */
function waitingGuardians(children) {
  const ties = children
    .toSorted((a, b) => inFilingOrder(a.homeroom ?? '', b.homeroom ?? ''))
    .flatMap((child) =>
      child.guardians.filter(({ signedIn }) => !signedIn).map((guardian) => ({ guardian, child })),
    );
  return [...groupBy(ties, ({ guardian }) => guardian.accountId).values()].map((own) => ({
    ...own[0].guardian,
    childNames: own.map(({ child }) => child.name).join(', '),
  }));
}

function NotSignedIn({ roster }) {
  const { t } = useText();
  const links = useLinks(useSelector(selectSchool).id, roster.emailAvailable);
  const guardians = useMemo(() => waitingGuardians(roster.children), [roster]);
  const [asking, setAsking] = useState(false);
  const count = guardians.length;
  function emailAll() {
    setAsking(false);
    links.run(guardians, false);
  }
  return (
    <TableSection
      title={t('officeRoster.waiting')}
      empty={t('officeRoster.allSignedIn')}
      rows={guardians}
      keyOf={({ accountId }) => accountId}
      most={ROWS_AT_FIRST}
      columns={[
        guardianColumn(t),
        { title: t('officeChild.children'), cell: ({ childNames }) => childNames },
        {
          title: t('office.action'),
          width: '30%',
          cell: (guardian) => (
            <Wrap className="gap-x-3 gap-y-0">
              <LinkButtons links={links} guardian={guardian} />
            </Wrap>
          ),
        },
      ]}
    >
      {count > 1 && (
        <Wrap>
          {links.hasMail && (
            <Button
              small
              variant="tinted"
              icon="mail-outline"
              title={t('officeLinks.sendAll', { count })}
              onPress={() => setAsking(true)}
            />
          )}
          <Button
            small
            variant="tinted"
            icon="print-outline"
            title={t('officeLinks.printAll', { count })}
            onPress={() => links.run(guardians, true)}
          />
        </Wrap>
      )}
      <Dialog
        visible={asking}
        title={t('officeLinks.sendAll', { count })}
        message={t('officeLinks.sendAllMessage')}
        confirmTitle={t('officeLinks.sendNow')}
        onConfirm={emailAll}
        onCancel={() => setAsking(false)}
      />
      <LinksOutcome links={links} />
    </TableSection>
  );
}

function Roster({ roster, reload }) {
  const { t } = useText();
  const { children } = roster;
  const columns = [
    ...childColumns(t),
    { title: t('officeChild.routine'), cell: ({ routine }) => t(`officeChild.routineIs.${routine}`) },
  ];
  const table = (title, rows) => <TableSection {...{ title, rows, columns }} most={ROWS_AT_FIRST} />;
  const withRoutine = (status) => children.filter(({ routine }) => routine === status);
  return (
    <Box className="gap-6">
      <RosterUpload roster={roster} onImported={reload} />
      {table(
        t('officeRoster.section.noGuardian'),
        children.filter(({ guardians }) => !guardians.length),
      )}
      {children.some(({ guardians }) => guardians.length) && <NotSignedIn roster={roster} />}
      {table(t('officeRoster.unconfirmed'), [...withRoutine('none'), ...withRoutine('unconfirmed')])}
    </Box>
  );
}

export function RosterView() {
  const answer = useRoster();
  return (
    <Answered answer={answer}>
      <Roster roster={answer.reply} reload={answer.reload} />
    </Answered>
  );
}
