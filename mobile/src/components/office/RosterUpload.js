import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner, Box, Button, Card, Chip, ChipGroup, Section, Text, Wrap } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { uploadRoster } from '@/store/office/actions';
import { Failure } from './Answered';

const LINES_OPEN_AT_FIRST = 10;

function ReportSection({ section: { name, title, lines } }) {
  const { t } = useText();
  return (
    <details
      open={lines.length <= LINES_OPEN_AT_FIRST}
      className="border-0 border-t border-solid border-gray-200"
    >
      <summary className="cursor-pointer py-3">
        <Text variant="strong">{`${t(`officeRoster.section.${name}`, { defaultValue: title })} (${lines.length})`}</Text>
      </summary>
      <Text lang="en" className="block pb-3 pl-4">
        {lines.join('\n')}
      </Text>
    </details>
  );
}

function Preview({ report, busy, onAccept, onSameChild, onCancel }) {
  const { t } = useText();
  const { counts, risks, sections, contactsLeftOut, ignoredColumns } = report;
  const [checked, setChecked] = useState(false);
  const leftOut = contactsLeftOut.map(({ reason, count }) => `${reason} (${count})`).join(', ');
  const reusedIds = risks.flatMap(({ code, childId }) => (code === 'child_id_reused' ? childId : []));
  return (
    <>
      <Text>{t('officeRoster.counts', counts)}</Text>
      {risks.length > 0 && (
        <Banner
          alert
          tone="danger"
          title={t('officeRoster.risky')}
          lines={risks.map(({ code, message }) =>
            t(`officeRoster.risk.${code}`, { message, defaultValue: '{{message}}' }),
          )}
        />
      )}
      {reusedIds.length > 0 && (
        <Wrap>
          {reusedIds.map((id) => (
            <Button
              key={id}
              small
              variant="outline"
              title={t('officeRoster.sameChild', { id })}
              onPress={() => onSameChild(id)}
            />
          ))}
        </Wrap>
      )}
      <Box>
        {sections.map((section) => (
          <ReportSection key={section.name} section={section} />
        ))}
        {!sections.length && <Text variant="strong">{t('officeRoster.nothing')}</Text>}
      </Box>
      {leftOut && <Text variant="secondary">{t('officeRoster.leftOut', { contacts: leftOut })}</Text>}
      {ignoredColumns.length > 0 && (
        <Text variant="secondary">{t('officeRoster.ignored', { columns: ignoredColumns.join(', ') })}</Text>
      )}
      <Wrap>
        {risks.length > 0 && (
          <Chip
            role="checkbox"
            title={t('officeRoster.fileIsRight')}
            checked={checked}
            onPress={() => setChecked(!checked)}
          />
        )}
        <Button
          small
          title={t('officeRoster.accept')}
          busy={busy}
          disabled={risks.length > 0 && !checked}
          onPress={onAccept}
        />
        <Button small variant="outline" title={t('common.cancel')} onPress={onCancel} />
      </Wrap>
    </>
  );
}

function UploadFailure({ error }) {
  const { t } = useText();
  if (error?.code !== 'roster_invalid') return <Failure error={error} />;
  const { count, problems } = error.details;
  const line = ({ row, message }) => (row ? t('officeRoster.atRow', { row, message }) : message);
  return (
    <Banner alert tone="danger" title={t('officeRoster.problems', { count })} lines={problems.map(line)} />
  );
}

/** Takes a spreadsheet, shows what it would change, and imports it once that is accepted. */
export function RosterUpload({ roster, onImported }) {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const picker = useRef(null);
  const [upload, setUpload] = useState({ mode: 'whole' });
  const { mode, file, report, sameChildIds = [] } = upload;

  const sending = useAction(async (next, accept) => {
    // The last preview goes first, so that it cannot be accepted for another file or mode.
    if (!accept) setUpload({ ...next, report: null });
    if (!next.file) return;
    const choices = {
      add: next.mode === 'add',
      nextYear: next.mode === 'nextYear',
      sameChildIds: next.sameChildIds,
    };
    const reply = await dispatch(uploadRoster(next.file, { ...choices, accept }));
    setUpload(
      reply.applied ? { mode, imported: reply } : { ...next, report: reply, differs: Boolean(accept) },
    );
    if (reply.applied) await onImported();
  });

  function choose({ target }) {
    if (target.files[0]) sending.run({ mode, file: target.files[0] });
    // Otherwise choosing the same file again, once it is mended, would do nothing.
    target.value = '';
  }

  const modes = ['whole', 'add', ...(roster.nextYearWaits ? ['nextYear'] : [])];
  const startsOn = (report ?? upload.imported)?.startsOn;
  return (
    <Section title={t('officeRoster.upload')} subtitle={t('officeRoster.uploadHint')}>
      <Card>
        <ChipGroup
          label={t('officeRoster.holds')}
          choices={modes.map((value) => ({ value, title: t(`officeRoster.mode.${value}`) }))}
          value={mode}
          onChange={(value) => sending.run({ mode: value, file })}
        />
        <Text variant="secondary">{t(`officeRoster.modeHint.${mode}`)}</Text>
        <input ref={picker} hidden type="file" accept=".csv,.tsv,.txt" onChange={choose} />
        <Wrap className="gap-3">
          <Button
            small
            variant={report ? 'outline' : 'primary'}
            icon="document-outline"
            title={t('officeRoster.choose')}
            busy={sending.busy && !report}
            onPress={() => picker.current.click()}
          />
          {file && <Text variant="strong">{file.name}</Text>}
        </Wrap>
        <UploadFailure error={sending.error} />
        {upload.imported && (
          <Banner alert tone="success" title={t('officeRoster.imported', upload.imported.counts)} />
        )}
        {upload.differs && <Banner alert tone="warning" title={t('officeRoster.differs')} />}
        {startsOn && <Text>{t('officeRoster.startsOn', { date: wording.date(startsOn, 'full') })}</Text>}
        {report && (
          <Preview
            key={report.previewId}
            report={report}
            busy={sending.busy}
            onAccept={() => sending.run(upload, report.previewId)}
            onSameChild={(id) => sending.run({ mode, file, sameChildIds: [...sameChildIds, id] })}
            onCancel={() => sending.run({ mode })}
          />
        )}
      </Card>
    </Section>
  );
}
