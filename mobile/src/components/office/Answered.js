import { Banner, Button, Loading } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { momentAt } from './moment';

export function Failure({ error }) {
  const { explain } = useText();
  return error ? <Banner alert tone="danger" message={explain(error)} /> : null;
}

/** Shows its children once `answer` has a reply, under a warning whenever that could not be checked. */
export function Answered({ answer: { reply, failure, checkedAt, reload }, children }) {
  const { t, wording, explain } = useText();
  return (
    <>
      {failure && (
        <Banner
          alert
          tone="danger"
          title={reply && t('office.stale', { moment: momentAt(wording, reply, checkedAt) })}
          message={explain({ code: failure })}
        >
          <Button small variant="outline" className="grow-0" title={t('common.retry')} onPress={reload} />
        </Banner>
      )}
      {reply ? children : !failure && <Loading />}
    </>
  );
}
