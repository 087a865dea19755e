import { runsOf } from '@school-pickup/core/calendar/runs';
import { firstOf } from '@school-pickup/core/editor/link';
import { warningsOf } from '@school-pickup/core/office/sections';
import { capitalised } from '@school-pickup/core/wording/index';
import { describeRun } from '@school-pickup/core/wording/runs';
import { useLocalSearchParams } from 'expo-router';
import { Box, Button, Screen, Section, Text, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { goBack } from '@/utils/navigation';
import { Answered } from './Answered';
import { Change } from './DayView';
import { Guardians } from './Guardians';
import { momentAt } from './moment';
import { openPhonedChange } from './navigation';
import { Lines, RowButton, Table, TableSection, byPlace } from './Table';
import { useAnswer, useWords } from './useAnswer';

const Warnings = ({ lines }) =>
  lines.length > 0 && <Text className="pb-2 font-semibold text-red-700">{lines.join('\n')}</Text>;

function DayPlan({ day }) {
  const { t } = useText();
  const { childId: child, date, requests, text } = day;
  return (
    <Box>
      <Change text={text} />
      {requests.map(({ id, kind }, index) => (
        <Wrap key={id} className="gap-x-4 gap-y-0">
          <Text>{text.requests[index].line}</Text>
          <RowButton
            title={t('officeChild.removeRequest')}
            about={text.requests[index].line}
            onPress={() => openPhonedChange({ child, date, takeBack: kind, request: id })}
          />
        </Wrap>
      ))}
      <Warnings lines={warningsOf(day)} />
    </Box>
  );
}

function History({ child }) {
  const { t, wording } = useText();
  const when = ({ dates, weekdays }) =>
    dates.length
      ? runsOf(dates)
          .map((run) => describeRun(wording, run, 'short'))
          .join('\n')
      : capitalised(wording.list(weekdays.map((weekday) => wording.weekday(weekday, 'weekdayShort'))));
  const what = ({ before, after }) =>
    before && after && before !== after ? `${before} → ${after}` : after || before;
  return (
    <TableSection
      title={t('officeChild.history')}
      empty={t('officeChild.noHistory')}
      rows={child.history}
      keyOf={byPlace}
      most={20}
      columns={[
        {
          title: t('officeDay.by'),
          width: '24%',
          cell: ({ changedBy: { who, name }, changedAt }) => (
            <Lines
              main={name ?? t(`officeChild.author.${who}`)}
              under={[momentAt(wording, child, changedAt)]}
            />
          ),
        },
        { title: t('officeChild.for'), width: '26%', cell: when },
        {
          title: t('officeDay.what'),
          cell: (write) => <Lines main={what(write)} under={[t(`officeChild.kind.${write.kind}`)]} />,
        },
      ]}
    />
  );
}

function Record({ child, reload }) {
  const { t, wording } = useText();
  return (
    <Box className="gap-6">
      <TableSection
        title={t('officeChild.days')}
        subtitle={t('officeChild.daysHint')}
        rows={child.days}
        keyOf={({ date }) => date}
        most={6}
        columns={[
          { title: t('officeDay.date'), width: '24%', cell: ({ date }) => capitalised(wording.date(date)) },
          { title: t('officeDay.plan'), cell: (day) => <DayPlan day={day} /> },
          {
            title: t('office.action'),
            width: '20%',
            cell: ({ date }) => (
              <RowButton
                title={t('officeChild.change')}
                about={wording.date(date)}
                onPress={() => openPhonedChange({ child: child.childId, date })}
              />
            ),
          },
        ]}
      />
      <Section title={t('officeChild.routine')} subtitle={t(`officeChild.routineIs.${child.routine}`)}>
        <Table
          label={t('officeChild.routine')}
          rows={[child]}
          columns={child.week.map(({ weekday, line, alerts }) => ({
            title: capitalised(wording.weekday(weekday)),
            width: '20%',
            cell: () => <Lines main={line} under={alerts} className={alerts.length > 0 && 'text-red-700'} />,
          }))}
        />
      </Section>
      <Guardians child={child} onChanged={reload} />
      <History child={child} />
    </Box>
  );
}

/** One child: the days ahead, the routine, the guardians and the history. */
export function ChildPage() {
  const { t } = useText();
  const answer = useAnswer('officeChild', {
    child: firstOf(useLocalSearchParams().child) ?? '',
    ...useWords(),
  });
  const { name = t('office.child'), grade, homeroom, childId } = answer.reply ?? {};
  const facts = [
    grade && t('officeChild.grade', { grade }),
    homeroom,
    childId && `${t('officeChild.id')} ${childId}`,
  ];
  return (
    <Screen
      wide
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      onBack={() => goBack('/office')}
      actions={
        childId && (
          <Button
            small
            icon="call-outline"
            title={t('officeChild.change')}
            onPress={() => openPhonedChange({ child: childId })}
          />
        )
      }
    >
      <Answered answer={answer}>
        <Record child={answer.reply} reload={answer.reload} />
      </Answered>
    </Screen>
  );
}
