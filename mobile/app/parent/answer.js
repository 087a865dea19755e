import { SCHOOL_WEEKDAYS, isDate } from '@school-pickup/core/calendar/dates';
import { findChild } from '@school-pickup/core/family';
import { routinesPath } from '@school-pickup/core/links';
import { createCalendar } from '@school-pickup/core/summary/calendar';
import { answer, entryAt } from '@school-pickup/core/summary/read';
import { router, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { ConnectionNotice } from '@/components/plans/Freshness';
import { Banner, Button, Card, ChipGroup, Screen, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily, selectMinute } from '@/store/selectors';
import { selectSummary, selectSummarySource } from '@/store/summary';
import { openEditor } from '@/utils/navigation';

const TOPICS = ['plan', 'deadline', 'routine'];

function Answers({ params }) {
  const { t, wording } = useText();
  const family = useSelector(selectFamily);
  const summary = useSelector(selectSummary);
  const source = useSelector(selectSummarySource);
  const now = useSelector(selectMinute);
  const topic = TOPICS.find((name) => name === params.topic) ?? 'plan';
  const childId = params.child || undefined;
  const date = (topic !== 'routine' && params.date) || undefined;
  const weekday = SCHOOL_WEEKDAYS.find((day) => String(day) === params.weekday);
  const problem =
    (childId && !findChild(family, childId) && wording.problem({ code: 'child_unknown' })) ||
    (date && !isDate(date) && t('answer.badDate'));
  const calendar = createCalendar({ ...source, now }).add(isDate(date) ? [date] : []);
  const children = family.children.map(({ id, name }) => ({ value: id, title: name }));

  return (
    <>
      <ConnectionNotice />
      <ChipGroup
        label={t('answer.topic')}
        choices={TOPICS.map((value) => ({ value, title: t(`answer.${value}`) }))}
        value={topic}
        onChange={(value) => router.setParams({ topic: value, date: isDate(date) ? date : '' })}
      />
      <ChipGroup
        label={t('answer.child')}
        choices={[{ value: '', title: t('answer.everyone') }, ...children]}
        value={childId ?? ''}
        onChange={(child) => router.setParams({ child })}
      />
      {problem ? (
        <Banner alert tone="warning" message={problem} />
      ) : (
        <Card aria-live="polite">
          {answer({ ...summary, calendar }, now, { topic, childId, date, weekday }).map((sentence, index) => (
            <Text key={index}>{sentence}</Text>
          ))}
        </Card>
      )}
      {topic === 'routine' ? (
        <Button
          variant="tinted"
          title={t('answer.editRoutines')}
          onPress={() => router.push(routinesPath(childId))}
        />
      ) : (
        <Button
          variant="tinted"
          title={t('answer.change')}
          onPress={() => openEditor({ child: childId ?? '', date: date ?? entryAt(summary, now).date })}
        />
      )}
    </>
  );
}

/** What Siri would say, on a screen: Android's shortcuts can open a link but cannot speak. */
export default function Answer() {
  const { t } = useText();
  const params = useLocalSearchParams();
  return (
    <Screen title={t('answer.title')}>
      <FamilyGate>
        <Answers params={params} />
      </FamilyGate>
    </Screen>
  );
}
