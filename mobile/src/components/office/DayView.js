import { searchRows, sectionsOf, warningsOf } from '@school-pickup/core/office/sections';
import { useMemo, useState } from 'react';
import { Badge, Banner, Box, Button, EmptyState, Field, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { Answered } from './Answered';
import { DateBar, hoursLine } from './DateBar';
import { openView } from './navigation';
import { Lines, TableSection, byPlace, childColumns } from './Table';
import { useDay } from './useAnswer';
import { sheetTitle, useSheets } from './useSheets';

const MOST_SHEETS_NAMED = 12;

const Plan = ({ text }) => <Lines main={text.plan} under={[text.details.join(' · ')]} />;

/** "Bus 12 → Car line", with the details of the plan that stands. */
export const Change = ({ text }) => (
  <Lines
    main={
      <>
        {text.was && <Text className="text-gray-600">{`${text.was} → `}</Text>}
        {text.plan}
      </>
    }
    under={text.details}
  />
);

function Everyone({ entries }) {
  const { t } = useText();
  const [typed, setTyped] = useState('');
  return (
    <TableSection
      title={t('officeDay.everyone')}
      empty={t('office.noMatch')}
      rows={searchRows(entries, typed, ({ name, homeroom, text }) => [name, homeroom, text.plan])}
      columns={[...childColumns(t), { title: t('officeDay.plan'), cell: Plan }]}
    >
      <Field
        icon="search"
        label={t('officeDay.filter')}
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
      />
    </TableSection>
  );
}

function Day({ list }) {
  const text = useText();
  const { t, wording } = text;
  const { attention, pending, changes, visits, everyone } = useMemo(() => sectionsOf(list), [list]);
  const { outdated } = useSheets(list);
  const sincePrinting = new Set(outdated.flatMap(({ changedSince }) => changedSince));
  const author = (line, { childId }) => (
    <Box className="items-start gap-1 py-2">
      <Text variant="secondary">{line}</Text>
      {sincePrinting.has(childId) && <Badge tone="warning" title={t('officeDay.sincePrinting')} />}
    </Box>
  );
  const byColumn = { title: t('officeDay.by'), width: '23%' };

  if (!list.open) return <EmptyState icon="moon-outline" title={hoursLine(text, list)} />;
  if (!everyone.length) {
    return (
      <EmptyState icon="people-outline" title={t('officeDay.noChildren')}>
        <Button title={t('officeDay.toRoster')} onPress={() => openView('roster')} />
      </EmptyState>
    );
  }
  return (
    <Box className="gap-6">
      {outdated.length > 0 && (
        <Banner
          alert
          tone="warning"
          title={t('officeSheets.outdated', { count: outdated.length })}
          message={
            outdated.length <= MOST_SHEETS_NAMED && outdated.map((sheet) => sheetTitle(t, sheet)).join(' · ')
          }
        >
          <Button
            small
            variant="outline"
            className="grow-0 basis-auto"
            title={t('officeDay.toSheets')}
            onPress={() => openView('sheets')}
          />
        </Banner>
      )}
      <TableSection
        title={t('officeDay.attention')}
        rows={attention}
        most={20}
        columns={[
          ...childColumns(t),
          { title: t('officeDay.plan'), width: '26%', cell: Plan },
          {
            title: t('officeDay.why'),
            cell: (entry) => <Lines className="text-red-700" main={warningsOf(entry).join('\n')} />,
          },
        ]}
      />
      <TableSection
        title={t('officeDay.changes')}
        empty={t('officeDay.noChanges')}
        rows={changes}
        most={200}
        columns={[
          ...childColumns(t),
          { title: t('officeDay.wasNow'), cell: Change },
          { ...byColumn, cell: (entry) => author(entry.text.author, entry) },
        ]}
      />
      <TableSection
        title={t('officeDay.visits')}
        rows={visits}
        most={200}
        keyOf={byPlace}
        columns={[
          {
            title: t('officeDay.time'),
            width: '12%',
            cell: ({ time }) => <Lines main={wording.time(time)} />,
          },
          ...childColumns(t, ({ entry }) => entry),
          { title: t('officeDay.what'), cell: ({ line }) => line },
          { ...byColumn, cell: (visit) => author(visit.author, visit.entry) },
        ]}
      />
      <TableSection
        title={wording.t('screening.pending')}
        rows={pending}
        most={5}
        columns={[...childColumns(t), { title: t('officeDay.plan'), cell: Plan }]}
      />
      <Everyone entries={everyone} />
    </Box>
  );
}

export function DayView() {
  const answer = useDay();
  return (
    <>
      <DateBar answer={answer} />
      <Answered answer={answer}>
        <Day list={answer.reply} />
      </Answered>
    </>
  );
}
