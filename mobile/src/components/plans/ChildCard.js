import { describeDay, inOneLine } from '@school-pickup/core/wording/describe';
import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import { Box, Button, ButtonRow, Card, Row, Text, Touchable, Wrap } from '@/components/ui';
import { useNewsSeen } from '@/hooks/useNewsSeen';
import { useText } from '@/hooks/useText';
import { selectReadOnly } from '@/store/selectors';
import { openEditor } from '@/utils/navigation';
import { cn } from '@/utils/theme';
import { Alerts } from './Alerts';
import { Avatar } from './Avatar';
import { Deadline } from './Deadline';
import { Description } from './Description';
import { DraftNotices } from './DraftNotice';
import { Pointer } from './Pointer';

const SCREENING_TONES = { pending: 'warning', notCleared: 'danger' };

const Remark = ({ text }) => (text ? <Text variant="secondary">{text}</Text> : null);

/** Apart from the card, so that opening another screen does not redraw every card. It draws nothing. */
function MarkSeen({ day }) {
  useNewsSeen(day.childId, day.date);
  return null;
}

function ChildName({ day, onOpen }) {
  const { child, school, hours, changed } = day;
  const { t } = useText();
  const Frame = onOpen ? Touchable : Box;
  // A label that comes with unusual hours or a closure is shown with those.
  const label = hours.open && !hours.unusual && hours.label;
  return (
    <Frame className="min-w-[55%] flex-1 flex-row items-center gap-2" onPress={onOpen}>
      <Avatar childId={child.id} size={36} />
      <Box className="flex-1">
        <Wrap className="gap-y-0">
          <Text variant="strong" className="max-w-full" heading={onOpen ? undefined : 2}>
            {child.name}
          </Text>
          {changed && (
            <Row className="max-w-full gap-1">
              <Box className="h-2 w-2 rounded-full bg-amber-600" />
              <Text variant="caption" className="shrink text-amber-800">
                {t('plan.changed')}
              </Text>
            </Row>
          )}
        </Wrap>
        <Remark text={[!onOpen && school.name, label].filter(Boolean).join(' · ')} />
        <Deadline day={day} />
      </Box>
    </Frame>
  );
}

/** One child's `day`. With `onOpen` it is a summary that leads to the full day. Children are further buttons. */
export function ChildCard({ day, onOpen, children }) {
  const { t, wording } = useText();
  const readOnly = useSelector(selectReadOnly);
  const { child, date, hours, blocked, changed } = day;
  const { plan, was, author, requests, alerts, screening } = describeDay(wording, day);
  const earlier =
    was && inOneLine({ ...was, details: was.details.filter(({ type }) => type && type !== 'text') });

  return (
    <Card className={['gap-1.5 px-3 pb-2.5 pt-2', changed && 'border-amber-400 bg-amber-50']}>
      <Wrap>
        <ChildName day={day} onOpen={onOpen} />
        {!readOnly && hours.open && blocked?.code !== 'day_past' && (
          <Button
            small
            variant={alerts.length ? 'primary' : 'tinted'}
            className="border border-indigo-200"
            title={t('plan.change')}
            aria-label={t('plan.changeFor', { name: child.name })}
            onPress={() => openEditor({ child: child.id, date })}
          />
        )}
      </Wrap>
      {/* A finger can open the day from here too; keyboards and screen readers use the name above. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onOpen} style={cn('gap-2')}>
        <Description compact description={plan} kind={day.option?.kind}>
          <Remark text={earlier && t('plan.was', { plan: earlier })} />
          <Remark text={author} />
        </Description>
        {requests.map((request) => (
          <Description compact key={request.id} description={request} kind={request.kind}>
            <Remark text={request.author} />
          </Description>
        ))}
      </Pressable>
      <Alerts sentences={alerts} />
      {SCREENING_TONES[day.screening] && (
        <Pointer
          tone={SCREENING_TONES[day.screening]}
          icon="medkit-outline"
          title={screening}
          onPress={() => router.push('/parent/health')}
        />
      )}
      <DraftNotices day={day} />
      <MarkSeen day={day} />
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </Card>
  );
}
