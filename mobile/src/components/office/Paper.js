import { planLine, warningsOf } from '@school-pickup/core/office/sections';
import { capitalised } from '@school-pickup/core/wording/index';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useText } from '@/hooks/useText';
import { hoursLine } from './DateBar';
import { momentAt } from './moment';
import { sheetTitle } from './useSheets';

const lines = (texts) => texts.map((text, index) => <p key={index}>{text}</p>);

function Warnings({ entry }) {
  const { t } = useText();
  const warnings = warningsOf(entry);
  return (
    warnings.length > 0 && <p className="warning">{`${t('officePaper.askOffice')} ${warnings.join(' ')}`}</p>
  );
}

const nameCell = ({ name }) => <b>{name}</b>;

const planCell = (entry) => (
  <>
    <b>{entry.text.plan}</b>
    {lines([...entry.text.details, ...entry.text.requests.map(({ line }) => line)])}
    <Warnings entry={entry} />
  </>
);

/** `columns` are `[title, cell(entry), width]`. */
function Part({ title, entries, empty, columns }) {
  return (
    <>
      <h2>{`${title} (${entries.length})`}</h2>
      {entries.length ? (
        <table className="ruled">
          <thead>
            <tr>
              {columns.map(([heading, , width]) => (
                <th key={heading} style={{ width }}>
                  {heading}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {entries.map((entry) => (
              <tr key={entry.childId}>
                {columns.map(([heading, cell]) => (
                  <td key={heading}>{cell(entry)}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      ) : (
        <p>{empty}</p>
      )}
    </>
  );
}

/** Names in columns, each with a box to tick. */
function Roll({ title, entries, className, beside, under }) {
  if (!entries.length) return null;
  return (
    <>
      <h2>{`${title} (${entries.length})`}</h2>
      <ul className={className}>
        {entries.map((entry) => (
          <li key={entry.childId}>
            {entry.name} <small>{beside(entry)}</small>
            {under?.(entry)}
          </li>
        ))}
      </ul>
    </>
  );
}

function HomeroomSheet({ sheet }) {
  const { t } = useText();
  return (
    <>
      <Part
        title={t('officeDay.changes')}
        entries={sheet.changes}
        empty={t('officeDay.noChanges')}
        columns={[
          [t('office.child'), nameCell, '30%'],
          [t('officeDay.today'), planCell, '50%'],
          [t('officePaper.insteadOf'), ({ text }) => text.was],
        ]}
      />
      <Roll title={t('officePaper.asUsual')} entries={sheet.asUsual} className="roomy" beside={planLine} />
    </>
  );
}

function OptionSheet({ sheet: { option, riding, added, notRiding } }) {
  const { t, wording } = useText();
  const kind = option.kind === 'bus' ? 'bus' : 'other';
  const who = [
    [t('office.child'), nameCell],
    [t('office.homeroom'), ({ homeroom }) => homeroom],
  ];
  // The sheet gives the option's own time, and its cancellation, once for everyone.
  const ownTime = option.time && wording.t('plan.leavesAt', { time: wording.time(option.time) });
  // A note is written for the school, and a bus's sheet leaves it with a driver.
  const leftOut = ({ note }) => [
    ownTime,
    kind === 'bus' && note && wording.t('field.note.shown', { value: note }),
  ];
  return (
    <>
      {option.cancelled && <p className="warning">{t('officePaper.cancelled')}</p>}
      {ownTime && <h2>{ownTime}</h2>}
      <Part
        title={t(`officePaper.takenOff.${kind}`)}
        entries={notRiding}
        empty={t('officePaper.nobody')}
        columns={[...who, [t('officePaper.goesInstead'), ({ text }) => text.plan]]}
      />
      <Part
        title={t('officePaper.added')}
        entries={added}
        empty={t('officePaper.nobody')}
        columns={[...who, [t('officePaper.insteadOf'), ({ text }) => text.was]]}
      />
      <Roll
        title={t(`officePaper.everyone.${kind}`)}
        entries={riding}
        className="dense"
        beside={({ homeroom }) => homeroom}
        under={(entry) => (
          <>
            {added.includes(entry) && <b className="tag">{t('officePaper.addedTag')}</b>}
            {lines(entry.text.details.filter((detail) => !leftOut(entry).includes(detail)))}
            {!option.cancelled && warningsOf(entry).length > 0 && (
              <p className="warning">{t('officePaper.askOffice')}</p>
            )}
          </>
        )}
      />
    </>
  );
}

/** Opens the browser's print window on some sheets. They show only on paper, where they replace the page. */
export function Paper({ list, sheets, printedAt, stale }) {
  const text = useText();
  const { t, wording } = text;
  useEffect(() => void window.print(), []);
  const printed = t(stale ? 'officePaper.stale' : 'officePaper.printed', {
    moment: momentAt(wording, list, printedAt),
  });
  return createPortal(
    <div className="paper">
      {sheets.map((sheet) => (
        // A sheet is a table so that its heading repeats when it runs onto another page.
        <table key={sheet.id} className="sheet">
          <thead>
            <tr>
              <td>
                <header>
                  <h1>{sheetTitle(t, sheet)}</h1>
                  <b>{capitalised(wording.date(list.date, 'full'))}</b>
                  <p>{`${list.school} · ${hoursLine(text, list)}`}</p>
                  <p>{printed}</p>
                </header>
              </td>
            </tr>
          </thead>
          <tbody>
            <tr>
              <td>{sheet.option ? <OptionSheet sheet={sheet} /> : <HomeroomSheet sheet={sheet} />}</td>
            </tr>
          </tbody>
        </table>
      ))}
    </div>,
    document.body,
  );
}
