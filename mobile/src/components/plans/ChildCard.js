import { signatureOf } from '@school-pickup/core/editor/fill';
import { groupBy } from '@school-pickup/core/lists';
import { describePlan, describeRequest } from '@school-pickup/core/wording/describe';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Box, Button, Card, Text, Touchable, Wrap } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { selectFamily, selectReadOnly } from '@/store/selectors';
import { isEditable } from '@/store/slices/draftsSlice';
import { openEditor } from '@/utils/navigation';
import { cn } from '@/utils/theme';
import { Avatar } from './Avatar';
import { Description } from './Description';
import { DraftNotice } from './DraftNotice';

const DRAFTS_SHOWN_AT_FIRST = 2;

/** The card's own date comes first, then the others in order. */
function Drafts({ childId, date }) {
  const { t } = useText();
  const [showAll, setShowAll] = useState(false);
  const family = useSelector(selectFamily);
  const all = useSelector((state) => state.drafts);
  const drafts = all.filter(({ item, status }) => item.childId === childId && status !== 'confirmed');
  // A card under the editor need not follow every item that is sent.
  const inView = useIsFocused();
  if (!drafts.length || !inView) return null;
  const alike = groupBy(all.filter(isEditable), ({ item }) => signatureOf(family, item));
  const rank = ({ item }) => (item.date === date ? '' : item.date);
  const sorted = [...drafts].sort((a, b) => rank(a).localeCompare(rank(b)));
  const shown = showAll ? sorted : sorted.slice(0, DRAFTS_SHOWN_AT_FIRST);
  const hidden = sorted.length - shown.length;
  return (
    <>
      {shown.map((draft) => (
        <DraftNotice
          key={draft.item.key}
          draft={draft}
          alike={alike.get(signatureOf(family, draft.item))?.length}
        />
      ))}
      {hidden > 0 && (
        <Button
          small
          variant="ghost"
          title={t('draft.more', { count: hidden })}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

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
      <Drafts childId={child.id} date={date} />
      {children ? <Wrap>{children}</Wrap> : null}
    </Card>
  );
}
