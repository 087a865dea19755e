import { startScreeningForm } from '@school-pickup/core/editor/screeningForm';
import { schoolOf } from '@school-pickup/core/family';
import { useSelector } from 'react-redux';
import { CallButton } from '@/components/plans/CallButton';
import { ChildHeading, FullDates } from '@/components/plans/ChildHeading';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Badge, Banner, Button, Card } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';
import { ScreeningForm } from './ScreeningForm';

function Result({ status, child, school }) {
  const { t } = useText();
  const isSample = useSelector((state) => state.session.isSample);
  const cleared = status === 'cleared';
  return (
    <Banner
      alert
      tone={cleared ? 'success' : 'danger'}
      title={t(`health.status.${status}`)}
      lines={[t(`health.result.${status}`, { name: child.name }), isSample && t('result.sample')]}
    >
      {!cleared && school.phone && <CallButton school={school} />}
    </Banner>
  );
}

/** One child's screening: its result, or its questions while `form` is set. Takes ScreeningForm's props. */
export function ScreeningCard(props) {
  const { child, screening, form, onForm } = props;
  const { t } = useText();
  const school = schoolOf(useSelector(selectFamily), child);
  const canWrite = useCanWrite();
  const { status } = screening;
  const answered = status === 'cleared' || status === 'notCleared';
  const opener = t(answered ? 'health.change' : 'health.answer');

  return (
    <Card>
      <ChildHeading
        child={child}
        school={school}
        badge={!answered && <Badge tone="warning" title={t('health.status.pending')} />}
      />
      <FullDates dates={[screening.date]} />
      {answered && (!form || form.notice) && <Result status={status} child={child} school={school} />}
      {form ? (
        <ScreeningForm {...props} school={school} />
      ) : (
        <Button
          small
          variant={answered ? 'outline' : 'tinted'}
          title={opener}
          aria-label={`${opener}, ${child.name}`}
          disabled={!canWrite}
          onPress={() => onForm(startScreeningForm(screening))}
        />
      )}
    </Card>
  );
}
