import { findChild } from '@school-pickup/core/family';
import { requestOrder } from '@school-pickup/core/rules/requests';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ChipGroup, EmptyState, PagedList } from '@/components/ui';
import { useFirstThenAll } from '@/hooks/useFirstThenAll';
import { useText } from '@/hooks/useText';
import { selectFamily, selectToday } from '@/store/selectors';
import { RequestCard } from './RequestCard';

const PERIODS = ['upcoming', 'past'];
const ABOVE_THE_FOLD = 3;

/** Upcoming or past requests, those nearest to today first. */
export function RequestList({ onRemoved }) {
  const { t } = useText();
  const family = useSelector(selectFamily);
  const today = useSelector(selectToday);
  const all = useSelector((state) => state.plans.requests);
  const [period, setPeriod] = useState('upcoming');

  const shown = useMemo(() => {
    const own = all.filter(({ childId }) => findChild(family, childId)).sort(requestOrder);
    return period === 'past'
      ? own.filter(({ date }) => date < today).reverse()
      : own.filter(({ date }) => date >= today);
  }, [all, family, period, today]);
  const drawn = useFirstThenAll(shown, ABOVE_THE_FOLD);

  return (
    <>
      <ChipGroup
        label={t('requests.period')}
        choices={PERIODS.map((value) => ({ value, title: t(`requests.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {!shown.length && (
        <EmptyState
          icon="alarm-outline"
          title={t(`requests.none.${period}`)}
          message={t('requests.noneMessage')}
        />
      )}
      <PagedList
        key={period}
        items={drawn}
        pageSize={5}
        renderItem={(request) => <RequestCard key={request.id} request={request} onRemoved={onRemoved} />}
      />
    </>
  );
}
