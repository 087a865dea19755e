import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DraftNotice } from '@/components/plans/DraftNotice';
import { Banner, Button, Card, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { sendSeen } from '@/store/slices/draftsSlice';
import { goBack } from '@/utils/navigation';
import { ChangeCards, ChildHeading, FullDates } from './ChangeCards';

const TONES = { failed: 'danger', unknown: 'warning', confirmed: 'success' };

/** What became of each sent row, failures first. A look-up that settles one updates it in place. */
export function ResultStep({ rows, onRetry }) {
  const { t } = useText();
  const isSample = useSelector((state) => state.session.isSample);
  const dispatch = useDispatch();
  useEffect(() => () => dispatch(sendSeen(rows[0].sendId)), [dispatch, rows]);
  const drafts = new Map(useSelector((state) => state.drafts).map((draft) => [draft.item.key, draft]));
  const statusOf = ({ item }) => drafts.get(item.key)?.status;

  const groups = Object.keys(TONES)
    .map((status) => ({ status, own: rows.filter((row) => statusOf(row) === status) }))
    .filter(({ own }) => own.length > 0);
  const rowsWith = (wanted) => groups.find(({ status }) => status === wanted)?.own ?? [];
  const worst = groups[0]?.status ?? 'failed';
  const failed = rowsWith('failed');
  const counts = [...groups]
    .reverse()
    .map(({ status, own }) => t(`result.count.${status}`, { count: own.length }));
  const unconfirmed = [...failed, ...rowsWith('unknown')];

  return (
    <Screen
      title={t('result.title')}
      onBack={null}
      footer={<Button title={t('common.done')} onPress={goBack} />}
    >
      <Banner
        alert
        tone={TONES[worst]}
        title={counts.join(', ')}
        message={t(isSample ? 'result.sample' : `result.message.${worst}`)}
      >
        {failed.length > 1 && (
          <Button small variant="outline" title={t('result.editAll')} onPress={() => onRetry(failed)} />
        )}
      </Banner>
      {unconfirmed.map((row) => (
        <Card key={row.item.key}>
          <ChildHeading child={row.child} school={row.school} />
          <FullDates dates={[row.date]} />
          <DraftNotice draft={drafts.get(row.item.key)} onEdit={() => onRetry([row])} discardable={false} />
        </Card>
      ))}
      <ChangeCards saved rows={rowsWith('confirmed')} />
    </Screen>
  );
}
