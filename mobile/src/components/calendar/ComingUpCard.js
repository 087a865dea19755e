import { changePath } from '@school-pickup/core/links';
import { unique } from '@school-pickup/core/lists';
import { checkDeadline } from '@school-pickup/core/rules/deadline';
import { fieldsOf, isTimeField } from '@school-pickup/core/rules/fields';
import { checkDay, isRequestKind } from '@school-pickup/core/rules/item';
import { checkRemoval } from '@school-pickup/core/rules/requests';
import { describeAlert, describePlan, describeRequest } from '@school-pickup/core/wording/describe';
import { namesIn } from '@school-pickup/core/wording/formErrors';
import { wordingFor } from '@school-pickup/core/wording/index';
import { describeRun } from '@school-pickup/core/wording/runs';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Alerts } from '@/components/plans/Alerts';
import { Description } from '@/components/plans/Description';
import { Box, Button, ButtonRow, Card, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectReadOnly } from '@/store/selectors';
import { openTakeBack } from '@/utils/navigation';

/** A request's fields as a parent would type them. Times have AM or PM, so that they read only one way. */
const typedFields = (request) =>
  Object.fromEntries(
    Object.keys(fieldsOf(request.kind)).map((field) => [
      field,
      isTimeField(field) ? wordingFor('en').time(request[field]) : request[field],
    ]),
  );

const selectionOf = (days) => ({
  childIds: unique(days.map(({ childId }) => childId)),
  dates: unique(days.map(({ date }) => date)),
});

function describeEntry(wording, { kind, record, day, run }) {
  if (isRequestKind(kind)) return describeRequest(wording, record);
  const { details, ...plan } = describePlan(wording, day);
  // The school's hours can differ from day to day within a run, so a run gives only what was saved.
  const saved = ({ field, type }) => type || (field === 'dismissalTime' && day.option?.time);
  return { ...plan, details: run.dates.length > 1 ? details.filter(saved) : details };
}

/** One entry of core's `comingUp`, which can be changed or cancelled whole. */
export function ComingUpCard({ entry }) {
  const { t, wording } = useText();
  const readOnly = useSelector(selectReadOnly);
  const { kind, record, day, days, run, alerts, requestIds } = entry;
  const isRequest = isRequestKind(kind);
  const [names, dates, description] = [
    namesIn(wording, days),
    describeRun(wording, run),
    describeEntry(wording, entry),
  ];

  const changeable = days.filter((own) => !checkDeadline(own, kind));
  const cancellable = days.filter((own) =>
    isRequest ? !checkRemoval(record, own) : !record.isUsual && !checkDay('restore', own),
  );
  const change = () =>
    router.push(
      changePath({ ...selectionOf(changeable), kind, texts: isRequest ? typedFields(record) : {} }),
    );
  const cancel = () => openTakeBack({ ...selectionOf(cancellable), kind, requestIds });
  const button = (title, variant, onPress) => (
    <Button
      small
      {...{ title, variant, onPress }}
      aria-label={`${title}: ${names}, ${dates}, ${description.title}`}
    />
  );

  return (
    <Card className="gap-2 p-3">
      <Box>
        <Text variant="strong" heading={3}>
          {names}
        </Text>
        <Text variant="secondary">{dates}</Text>
      </Box>
      <Description compact description={description} kind={isRequest ? kind : day.option?.kind} />
      <Alerts sentences={alerts.map((alert) => describeAlert(wording, alert, { requests: [] }))} />
      {!readOnly && changeable.length + cancellable.length > 0 && (
        <ButtonRow>
          {changeable.length > 0 && button(t('comingUp.change'), 'tinted', change)}
          {cancellable.length > 0 && button(t('comingUp.cancel'), 'outline', cancel)}
        </ButtonRow>
      )}
    </Card>
  );
}
