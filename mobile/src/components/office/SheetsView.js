import { entriesOf } from '@school-pickup/core/office/sections';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Box, Button, Dialog, EmptyState, Wrap } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { notePrinted, saveCsv } from '@/store/office/actions';
import { Answered, Failure } from './Answered';
import { DateBar } from './DateBar';
import { momentAt } from './moment';
import { Paper } from './Paper';
import { Lines, RowButton, TableSection } from './Table';
import { useDay } from './useAnswer';
import { allSheetsOf, isOutdated, sheetTitle, useSheets } from './useSheets';

const MOST_NAMES = 4;

function counts(t, { option, entries, changes, riding, added, notRiding }) {
  const parts = option
    ? [
        t('officeSheets.children', { count: riding.length }),
        added.length && t('officeSheets.addedCount', { count: added.length }),
        notRiding.length && t('officeSheets.takenOffCount', { count: notRiding.length }),
      ]
    : [
        t('officeSheets.children', { count: entries.length }),
        changes.length && t('officeSheets.changeCount', { count: changes.length }),
      ];
  return parts.filter(Boolean).join(' · ');
}

function Printed({ sheet: { printedAt, changedSince }, list, names }) {
  const { t, wording } = useText();
  const moment = printedAt ? momentAt(wording, list, printedAt) : t('officeSheets.notPrinted');
  if (!changedSince.length) return <Lines className="font-normal text-gray-700" main={moment} />;
  const who =
    changedSince.length > MOST_NAMES
      ? t('officeSheets.children', { count: changedSince.length })
      : wording.list(changedSince.map((id) => names.get(id) ?? t('officeSheets.gone')));
  return <Lines className="text-amber-700" main={t('officeSheets.changedSince', { who })} under={[moment]} />;
}

/** Prints a `job`. A browser does not say whether its print window was cancelled, so the office is asked. */
function Printing({ job, onDone }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const noting = useAction(() => dispatch(notePrinted(job)).then(onDone));
  return (
    <>
      <Paper {...job} />
      <Dialog
        title={t('officeSheets.didPrint', { count: job.sheets.length })}
        message={t('officeSheets.didPrintMessage')}
        confirmTitle={t('officeSheets.yes')}
        cancelTitle={t('officeSheets.no')}
        busy={noting.busy}
        onConfirm={noting.run}
        onCancel={onDone}
      >
        <Failure error={noting.error} />
      </Dialog>
    </>
  );
}

function Sheets({ list, reload }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const { sheets, outdated } = useSheets(list);
  const names = useMemo(() => new Map(entriesOf(list).map(({ childId, name }) => [childId, name])), [list]);
  const [job, setJob] = useState(null);
  const saving = useAction(() => dispatch(saveCsv(list)));
  // Paper gets the list as it is at this moment. With no connection it gets the last one, and says so.
  const printing = useAction(async (isWanted) => {
    const { reply, checkedAt, failure } = await reload();
    const wanted = allSheetsOf(reply).filter(isWanted);
    if (wanted.length) setJob({ list: reply, sheets: wanted, printedAt: checkedAt, stale: Boolean(failure) });
  });
  const printButton = (title, isWanted, variant) => (
    <Button small icon="print-outline" {...{ title, variant }} onPress={() => printing.run(isWanted)} />
  );
  const columns = [
    { title: t('officeSheets.sheet'), width: '26%', cell: (sheet) => <Lines main={sheetTitle(t, sheet)} /> },
    { title: t('officeSheets.holds'), width: '30%', cell: (sheet) => counts(t, sheet) },
    { title: t('officeSheets.lastPrinted'), cell: (sheet) => <Printed {...{ sheet, list, names }} /> },
    {
      title: t('office.action'),
      width: '12%',
      cell: (sheet) => (
        <RowButton
          title={t('officeSheets.print')}
          about={sheetTitle(t, sheet)}
          onPress={() => printing.run(({ id }) => id === sheet.id)}
        />
      ),
    },
  ];
  const table = (title, isWanted) => (
    <TableSection
      title={title}
      rows={sheets.filter(isWanted)}
      columns={columns}
      keyOf={({ id }) => id}
      most={500}
    />
  );

  function finish() {
    setJob(null);
    reload();
  }

  if (!sheets.length) return <EmptyState icon="print-outline" title={t('officeSheets.none')} />;
  return (
    <Box className="gap-6">
      <Wrap>
        {outdated.length > 0 &&
          printButton(t('officeSheets.printOutdated', { count: outdated.length }), isOutdated)}
        {printButton(t('officeSheets.printAll'), Boolean, outdated.length ? 'outline' : 'primary')}
        {sheets.some(({ changes }) => changes?.length) &&
          printButton(t('officeSheets.printChanged'), ({ changes }) => changes?.length, 'outline')}
        <Button
          small
          variant="outline"
          icon="download-outline"
          title={t('officeSheets.csv')}
          busy={saving.busy}
          onPress={saving.run}
        />
      </Wrap>
      <Failure error={saving.error ?? printing.error} />
      {table(t('officeSheets.options'), ({ option }) => option)}
      {table(t('officeSheets.homerooms'), ({ option }) => !option)}
      {job && <Printing job={job} onDone={finish} />}
    </Box>
  );
}

export function SheetsView() {
  const answer = useDay();
  return (
    <>
      <DateBar answer={answer} />
      <Answered answer={answer}>
        <Sheets list={answer.reply} reload={answer.reload} />
      </Answered>
    </>
  );
}
