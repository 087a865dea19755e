import { toTime } from '@school-pickup/core/calendar/clock';
import { utcDate } from '@school-pickup/core/calendar/dates';
import { useDispatch, useSelector } from 'react-redux';
import { Badge, Banner, Button, Text, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { refresh } from '@/store/actions/refresh';
import { selectMinute, selectOffline, selectReadOnly, selectStale } from '@/store/selectors';

// "Last updated" is about the parent's own day, so it alone is on the device's clock.
const deviceDate = (millis) => utcDate(millis - new Date(millis).getTimezoneOffset() * 60_000);

export function LastUpdated() {
  const { t, wording } = useText();
  const fetchedAt = useSelector((state) => state.plans.fetchedAt);
  const today = useSelector((state) => deviceDate(selectMinute(state)));
  const stale = useSelector(selectStale);
  if (!fetchedAt) return null;
  const fetched = new Date(fetchedAt);
  const time = wording.time(toTime(fetched.getHours(), fetched.getMinutes()));
  const date = deviceDate(fetchedAt);
  return (
    <Wrap>
      <Text variant="secondary" className="max-w-full">
        {t('sync.lastUpdated', { time: date === today ? time : `${wording.date(date, 'day')}, ${time}` })}
      </Text>
      {stale && <Badge tone="warning" icon="cloud-offline-outline" title={t('sync.stale')} />}
    </Wrap>
  );
}

/** Why the plans could not be refreshed, with a retry. `offlineMessage` says what that means here. */
export function ConnectionNotice({ offlineMessage }) {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const readOnly = useSelector(selectReadOnly);
  const failure = useSelector((state) => state.sync.failure);
  const refreshing = useSelector((state) => state.sync.refreshing);
  if (readOnly || (!offline && !failure)) return null;
  return (
    <Banner
      alert
      tone="warning"
      icon="cloud-offline-outline"
      title={t(offline ? 'sync.offline' : 'sync.failed')}
      message={offline ? (offlineMessage ?? t('sync.offlineMessage')) : explain({ code: failure })}
    >
      <Button
        small
        variant="outline"
        title={t('common.retry')}
        busy={refreshing}
        onPress={() => dispatch(refresh())}
      />
    </Banner>
  );
}
