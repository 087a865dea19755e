import { findChild } from '@school-pickup/core/family';
import { requestOrder } from '@school-pickup/core/rules/requests';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { RemovalOutcome } from '@/components/requests/RemovalOutcome';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button, ChipGroup, Dialog, EmptyState } from '@/components/ui';
import { useRequestRemoval } from '@/hooks/useRequestRemoval';
import { useText } from '@/hooks/useText';
import { selectDaySource, selectToday } from '@/store/selectors';
import { openEditor } from '@/utils/navigation';

const PERIODS = ['upcoming', 'past'];

/** The family's requests in a period, those nearest to today first. */
function useRequests(family, period) {
  const today = useSelector(selectToday);
  const all = useSelector((state) => state.plans.requests);
  return useMemo(() => {
    const own = all.filter(({ childId }) => findChild(family, childId)).sort(requestOrder);
    return period === 'past'
      ? own.filter(({ date }) => date < today).reverse()
      : own.filter(({ date }) => date >= today);
  }, [all, family, period, today]);
}

export default function Requests() {
  const { t } = useText();
  const canWrite = useCanWrite();
  const source = useSelector(selectDaySource);
  const [period, setPeriod] = useState('upcoming');
  const requests = useRequests(source.family, period);
  const removal = useRequestRemoval();

  return (
    <FamilyScreen
      title={t('requests.title')}
      list={{
        data: requests,
        renderItem: ({ item }) => (
          <RequestCard request={item} source={source} onRemove={canWrite && removal.ask} />
        ),
      }}
      footer={
        <>
          {removal.outcome && <RemovalOutcome {...removal.outcome} />}
          <Button
            icon="add"
            title={t('requests.add')}
            disabled={!canWrite}
            onPress={() => openEditor({ kind: 'late' })}
          />
        </>
      }
    >
      <ChipGroup
        label={t('requests.period')}
        choices={PERIODS.map((value) => ({ value, title: t(`requests.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {!requests.length && (
        <EmptyState
          icon="alarm-outline"
          title={t(`requests.none.${period}`)}
          message={t('requests.noneMessage')}
        />
      )}
      {removal.asked && (
        <Dialog
          danger
          title={t('requests.askTitle')}
          message={`${removal.asked.summary}\n\n${t('requests.askMessage')}`}
          confirmTitle={t('requests.remove')}
          cancelTitle={t('requests.keep')}
          busy={removal.busy}
          onConfirm={removal.confirm}
          onCancel={removal.cancel}
        />
      )}
    </FamilyScreen>
  );
}
