// Sending guardians their set-password links, by email or as printed letters.
import { groupBy } from '@school-pickup/core/lists';
import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner, Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { sendLinks } from '@/store/office/actions';
import { Failure } from './Answered';
import { RowButton } from './Table';

/** `run(guardians, print)` sends their links. `done` is how far that has come, out of `total`. */
export function useLinks(school, hasMail) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState({});
  const sending = useAction((guardians, print) => {
    const show = (done) => setProgress({ done, total: guardians.length });
    show(null);
    return dispatch(
      sendLinks({ school, print, accountIds: guardians.map(({ accountId }) => accountId) }, show),
    );
  });
  return { ...sending, ...progress, hasMail };
}

export function LinkButtons({ links, guardian }) {
  const { t } = useText();
  const button = (title, print) => (
    <RowButton title={title} about={guardian.email} onPress={() => links.run([guardian], print)} />
  );
  return (
    <>
      {links.hasMail && button(t('officeLinks.send'), false)}
      {button(t('officeLinks.print'), true)}
    </>
  );
}

/** Several pages of letters as one page, and how many letters it holds. */
function joined(pages) {
  const [first, ...rest] = pages.map((page) => new DOMParser().parseFromString(page, 'text/html'));
  for (const { body } of rest) first.body.append(...body.children);
  return { page: `<!doctype html>${first.documentElement.outerHTML}`, count: first.body.childElementCount };
}

/** Opens the print window on the backend's letters, in a frame that can run no script. */
function Letters({ pages }) {
  const { t } = useText();
  const frame = useRef(null);
  const { page, count } = useMemo(() => joined(pages), [pages]);
  const print = () => frame.current.contentWindow.print();
  return (
    <>
      <Banner
        alert
        tone="success"
        title={t('officeLinks.ready', { count })}
        message={t('officeLinks.keepSafe')}
      >
        <Button
          small
          variant="outline"
          className="grow-0 basis-auto"
          title={t('officeLinks.printAgain')}
          onPress={print}
        />
      </Banner>
      <iframe
        ref={frame}
        aria-hidden
        tabIndex={-1}
        sandbox="allow-same-origin allow-modals"
        className="absolute h-0 w-0 border-0"
        srcDoc={page}
        onLoad={print}
      />
    </>
  );
}

export function LinksOutcome({ links: { busy, error, done, total } }) {
  const { t, explain } = useText();
  const { sent = [], failed = [], letters = [] } = done ?? {};
  if (busy) return <Banner message={t('officeLinks.working', { done: done?.count ?? 0, total })} />;
  return (
    <>
      <Failure error={error} />
      {sent.length > 0 && (
        <Banner alert tone="success" title={t('officeLinks.sent', { count: sent.length, email: sent[0] })} />
      )}
      {[...groupBy(failed, ({ code }) => code)].map(([code, some]) => (
        <Banner
          key={code}
          alert
          tone="danger"
          title={explain({ code })}
          message={some.map(({ email }) => email).join(', ')}
        />
      ))}
      {letters.length > 0 && <Letters pages={letters} />}
    </>
  );
}
