import { toggled, unique } from '@school-pickup/core/lists';
import { HOUR_FIELDS, hoursForm, readHoursForm } from '@school-pickup/core/office/hoursForm';
import { capitalised } from '@school-pickup/core/wording/index';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner, Box, Button, Card, Chip, ChipGroup, Dialog, Field, Text, Wrap } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { setHours } from '@/store/office/actions';
import { officeChose } from '@/store/office/officeSlice';
import { Answered, Failure } from './Answered';
import { DateBar } from './DateBar';
import { RowButton, TableSection } from './Table';
import { useDay } from './useAnswer';

const MOST_NAMES = 12;

/** An office's entry for a date, in words. `cancelled` holds options. */
function entryLines({ t, wording }, { label, closed, cancelled = [], ...times }) {
  const lines = [
    label,
    closed && t('officeHours.closed'),
    ...HOUR_FIELDS.map(
      (name) => times[name] && `${t(`officeHours.field.${name}`)}: ${wording.time(times[name])}`,
    ),
    cancelled.length &&
      `${t('officeHours.cancel')}: ${wording.list(cancelled.map((option) => option.label))}`,
  ].filter(Boolean);
  return lines.length ? lines : [t('officeHours.asInCalendar')];
}

// The backend names the part of an entry that it refuses.
function asHoursError(error) {
  if (error?.code !== 'item_invalid') return error;
  const code = { date: 'hours_date', cancelledOptions: 'option_unknown' }[error.details?.name];
  return { code: code ?? 'hours_order' };
}

function Confirmation({ list, entry, misfits, onCancel, onSaved }) {
  const text = useText();
  const { t, wording } = text;
  const dispatch = useDispatch();
  const saving = useAction(() => dispatch(setHours(entry)).then(onSaved));
  const cancelled = list.options.filter(({ id }) => entry.cancelledOptions?.includes(id));
  const ownTimes = list.options
    .filter((option) => entry.dismissalTime && option.time && !cancelled.includes(option))
    .map(({ label, time }) => `${label}: ${wording.time(time)}`);
  const count = unique(misfits.map(({ childId }) => childId)).length;
  const names = count <= MOST_NAMES && wording.list(unique(misfits.map(({ name }) => name)));
  return (
    <Dialog
      title={capitalised(wording.date(list.date, 'full'))}
      message={entryLines(text, { ...entry, cancelled }).join('\n')}
      confirmTitle={t('officeHours.confirm')}
      busy={saving.busy}
      onConfirm={saving.run}
      onCancel={onCancel}
    >
      {count ? (
        <Banner
          tone="warning"
          title={t('officeHours.affects', { count })}
          lines={[names, t('officeHours.alerted')]}
        />
      ) : (
        <Banner tone="success" title={t('officeHours.affectsNone')} />
      )}
      {ownTimes.length > 0 && <Banner tone="warning" title={t('officeHours.ownTimes')} lines={ownTimes} />}
      <Text variant="secondary">{t('officeHours.notAnnounced')}</Text>
      <Failure error={asHoursError(saving.error)} />
    </Dialog>
  );
}

function HoursForm({ list, entered, onSaved }) {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const [form, setForm] = useState(() => hoursForm(wording, list, entered));
  const [tried, setTried] = useState(false);
  const [checked, setChecked] = useState(null);
  const edit = (values) => setForm({ ...form, ...values });
  const { fields, entry } = readHoursForm(form);
  const checking = useAction(async (values) => {
    setTried(true);
    if (!values) return;
    const dated = { ...values, date: list.date };
    setChecked({ entry: dated, ...(await dispatch(setHours({ ...dated, dryRun: true }))) });
  });
  const field = (name, props) => (
    <Box key={name} className="min-w-52 flex-1">
      <Field
        label={t(`officeHours.field.${name}`)}
        value={form[name]}
        onChangeText={(typed) => edit({ [name]: typed })}
        error={tried && fields[name].problem && wording.problem(fields[name].problem)}
        autoComplete="off"
        {...props}
      />
    </Box>
  );
  const timeField = (name) =>
    field(name, {
      icon: 'time-outline',
      reading: fields[name].value && wording.time(fields[name].value),
      hint:
        list[name] && !entered
          ? t('officeHours.now', { time: wording.time(list[name]) })
          : t('officeHours.unchanged'),
    });

  return (
    <Card className="gap-4">
      <ChipGroup
        label={t('office.school')}
        choices={[
          { value: false, title: t('officeHours.open') },
          { value: true, title: t('officeHours.closed') },
        ]}
        value={form.closed}
        onChange={(closed) => edit({ closed })}
      />
      {!form.closed && (
        <>
          <Wrap className="items-start gap-4">{HOUR_FIELDS.map(timeField)}</Wrap>
          <Box role="group" aria-label={t('officeHours.cancel')} className="gap-1.5">
            <Text variant="label">{t('officeHours.cancel')}</Text>
            <Wrap>
              {list.options
                .filter(({ kind }) => kind !== 'absent')
                .map(({ id, label }) => (
                  <Chip
                    key={id}
                    role="checkbox"
                    title={label}
                    checked={form.cancelledOptions.includes(id)}
                    onPress={() => edit({ cancelledOptions: toggled(form.cancelledOptions, id) })}
                  />
                ))}
            </Wrap>
          </Box>
        </>
      )}
      <Wrap>{field('label', { hint: t('officeHours.labelHint') })}</Wrap>
      <Failure error={asHoursError(checking.error)} />
      <Wrap>
        <Button
          small
          title={t('officeHours.review')}
          busy={checking.busy}
          onPress={() => checking.run(entry)}
        />
        {entered && (
          <Button small variant="outline" title={t('officeHours.undo')} onPress={() => checking.run({})} />
        )}
      </Wrap>
      {checked && (
        <Confirmation
          {...checked}
          list={list}
          onCancel={() => setChecked(null)}
          onSaved={() => onSaved().then(() => setChecked(null))}
        />
      )}
    </Card>
  );
}

function Hours({ list, onSaved }) {
  const text = useText();
  const { t, wording } = text;
  const dispatch = useDispatch();
  const entered = list.officeDays.find(({ date }) => date === list.date);
  const editable = list.date >= list.today && (list.open || entered);
  return (
    <Box className="gap-6">
      {editable ? (
        <HoursForm key={JSON.stringify([list.date, entered])} {...{ list, entered, onSaved }} />
      ) : (
        <Banner tone="neutral" message={t('error.hours_date')} />
      )}
      <TableSection
        title={t('officeHours.entered')}
        rows={list.officeDays}
        keyOf={({ date }) => date}
        columns={[
          { title: t('officeDay.date'), width: '26%', cell: ({ date }) => capitalised(wording.date(date)) },
          { title: t('officeDay.what'), cell: (day) => entryLines(text, day).join(' · ') },
          {
            title: t('office.action'),
            width: '12%',
            cell: ({ date }) => (
              <RowButton
                title={t('officeHours.edit')}
                about={wording.date(date)}
                onPress={() => dispatch(officeChose({ date }))}
              />
            ),
          },
        ]}
      />
    </Box>
  );
}

/** Closes a date, moves its hours or cancels its options. */
export function HoursView() {
  const { t } = useText();
  const dispatch = useDispatch();
  const answer = useDay();
  const [savedDate, setSavedDate] = useState(null);
  async function onSaved() {
    const { date } = answer.reply;
    await answer.reload();
    // Stay on this date. A page that follows the calendar would move past a day that has just been closed.
    dispatch(officeChose({ date }));
    setSavedDate(date);
  }
  return (
    <>
      <DateBar answer={answer} />
      {savedDate === answer.reply?.date && <Banner alert tone="success" title={t('officeHours.saved')} />}
      <Answered answer={answer}>
        <Hours list={answer.reply} onSaved={onSaved} />
      </Answered>
    </>
  );
}
