// The screen that the parent is on, or was turned away from, opens again after signing in.
import { findChild } from '@school-pickup/core/family';
import { useGlobalSearchParams, useNavigation, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { returnPlanned } from '@/store/slices/sessionSlice';

const EDITORS = ['/parent/change', '/parent/routines/edit'];
const IMPERSONAL_PARAMS = ['date', 'kind', 'topic', 'weekday'];

/** The top screen's own parameters. The router's global ones also hold leftovers of earlier links. */
function topParams({ state, params = {} }) {
  if (state) return topParams(state.routes.at(state.index ?? -1));
  return params.screen ? topParams(params) : params;
}

function linkTo(path, params, accountId) {
  const childIds = [params.child ?? []].flat();
  // With no account and no child, there is no telling whose car number or note a link holds.
  const isKept = ([name]) => accountId || childIds.length || IMPERSONAL_PARAMS.includes(name);
  const pairs = Object.entries(params)
    .filter(isKept)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map((part) => [name, part].map(encodeURIComponent).join('=')),
    );
  return { href: pairs.length ? `${path}?${pairs.join('&')}` : path, childIds };
}

/** Keeps `session.returnTo` at the parent's screen. For the layout of those screens. */
export function useRememberScreen() {
  const store = useStore();
  const navigation = useNavigation();
  const path = usePathname();
  const query = JSON.stringify(useGlobalSearchParams());
  const sending = useSelector((state) => state.drafts.some(({ status }) => status === 'submitting'));
  const arriving = useRef(true);

  const remember = useEffectEvent(() => {
    const { status, isSample, viewingSaved, accountId } = store.getState().session;
    const params = topParams({ state: navigation.getState() });
    const link = path.startsWith('/parent/') ? linkTo(path, params, accountId) : null;
    // Without a live session, a link that is waiting gives way only to a newer link, not to looking around.
    const isNewLink = viewingSaved ? EDITORS.includes(path) : arriving.current && link;
    if (status === 'active' ? !isSample : isNewLink) store.dispatch(returnPlanned(link));
    arriving.current = false;
  });
  useEffect(() => remember(), [path, query]);

  // A change that was sent is confirmed or kept as a draft, so its link must not offer it again.
  useEffect(() => {
    if (sending && !store.getState().session.isSample) store.dispatch(returnPlanned(null));
  }, [sending, store]);
}

/** Where to go now that a family has signed in, or null while that depends on children still loading. */
export function selectReturnHref({ session: { returnTo, interrupted }, plans, sync }) {
  if (interrupted.length) return interrupted[0].href;
  if (!returnTo) return '/parent';
  if (!returnTo.childIds.length) return returnTo.href;

  // A link that names somebody else's child is another family's, so none of it is followed.
  if (!plans.family) return sync.failure ? '/parent' : null;
  return returnTo.childIds.every((id) => findChild(plans.family, id)) ? returnTo.href : '/parent';
}
