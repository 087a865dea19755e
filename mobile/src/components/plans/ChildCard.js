import { describePlan, describeRequest } from '@school-pickup/core/wording/describe';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Box, Button, Card, Text, Touchable, Wrap } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { selectReadOnly } from '@/store/selectors';
import { openEditor } from '@/utils/navigation';
import { cn } from '@/utils/theme';
import { Avatar } from './Avatar';
import { Description } from './Description';
import { DraftNotices } from './DraftNotice';

/** One child's plan for one date. `onOpen` makes the plan tappable; children are further buttons. */
export function ChildCard({ child, date, onOpen, children }) {
  const { t, wording } = useText();
  const day = usePlans().dayOf(child, date);
  const { school, hours, plan, option, requests } = day;
  const description = describePlan(wording, day);
  const readOnly = useSelector(selectReadOnly);
  const Name = onOpen ? Touchable : Box;

  return (
    <Card>
      <Wrap>
        <Name className="min-w-[55%] flex-1 flex-row items-center gap-3" onPress={onOpen}>
          <Avatar childId={child.id} />
          <Box className="flex-1">
            <Wrap className="gap-y-0">
              <Text variant="section" className="max-w-full" heading={onOpen ? undefined : 2}>
                {child.name}
              </Text>
              {hours.open && plan?.isUsual === false && (
                <Badge icon="create-outline" title={t('plan.changed')} />
              )}
            </Wrap>
            <Text variant="secondary">
              {hours.open && hours.label ? `${school.name} · ${hours.label}` : school.name}
            </Text>
          </Box>
        </Name>
        {!readOnly && hours.open && (
          <Button
            small
            variant="tinted"
            title={t('plan.change')}
            aria-label={t('plan.changeFor', { name: child.name })}
            onPress={() => openEditor({ child: child.id, date })}
          />
        )}
      </Wrap>
      {/* A finger can open the day from here too; keyboards and screen readers use the name above. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onOpen} style={cn('gap-3')}>
        <Description description={description} kind={option?.kind} />
        {requests.map((request) => (
          <Description key={request.id} description={describeRequest(wording, request)} kind={request.kind} />
        ))}
      </Pressable>
      <DraftNotices day={day} />
      {children ? <Wrap>{children}</Wrap> : null}
    </Card>
  );
}
