import { firstOf } from '@school-pickup/core/editor/link';
import { groupBy } from '@school-pickup/core/lists';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ChangeEditor } from '@/components/editor/ChangeEditor';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { SendBanner } from '@/components/plans/SendBanner';
import { Button, Loading, Screen } from '@/components/ui';
import { useEditorStart } from '@/hooks/useEditorStart';
import { useLoad } from '@/hooks/useLoad';
import { useOutcomes } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { connection } from '@/store/effects/connection';
import { openFamily } from '@/store/office/actions';
import { selectShownDate } from '@/store/selectors';
import { openPhonedChange } from './navigation';

/** Keeps the open family fresh as the parents' app does, which also looks up any reply that was lost. */
function useFreshFamily() {
  const store = useStore();
  useEffect(() => connection(store), [store]);
}

// The day's list is what says which printed sheets the change has outdated.
const backToDay = () => router.dismissTo({ pathname: '/office', params: { view: 'day' } });

function Editor({ params }) {
  const [date] = useState(useSelector(selectShownDate));
  const start = useEditorStart({ date, ...params, resume: true });
  useFreshFamily();
  return start ? <ChangeEditor start={start} onClose={backToDay} /> : <Waiting />;
}

function Waiting() {
  const { t } = useText();
  return (
    <Screen title={t('editor.title')}>
      <FamilyGate>
        <Loading />
      </FamilyGate>
    </Screen>
  );
}

/** The parents' editor, Review and result, for the family of the link's child. */
export function PhonedChange() {
  const dispatch = useDispatch();
  const params = useLocalSearchParams();
  const childId = firstOf(params.child) ?? '';
  const { value: opened } = useLoad(useCallback(() => dispatch(openFamily(childId)), [dispatch, childId]));
  const hasFamily = useSelector((state) => Boolean(state.plans.family));
  return opened && hasFamily ? <Editor key={childId} params={params} /> : <Waiting />;
}

function Unconfirmed({ drafts }) {
  const { t } = useText();
  const child = useSelector((state) => state.office.childId);
  useFreshFamily();
  return [...groupBy(useOutcomes(drafts), ({ draft }) => draft.sendId)].map(([send, own]) => (
    <SendBanner key={send} outcomes={own}>
      <Button
        small
        variant="outline"
        title={t('draft.details')}
        onPress={() => openPhonedChange({ child, send, result: 1 })}
      />
    </SendBanner>
  ));
}

/** What the last phoned change left unconfirmed, so that it is not taken for done. */
export function UnconfirmedChanges() {
  const drafts = useSelector((state) => state.drafts);
  return useIsFocused() && drafts.length > 0 && <Unconfirmed drafts={drafts} />;
}
