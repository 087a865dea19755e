// The screen that the parent is on, or was turned away from, opens again after signing in.
import { findChild } from '@school-pickup/core/family';
import { TODAY_PATH, withQuery } from '@school-pickup/core/links';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { returnPlanned } from '@/store/slices/sessionSlice';

const EDITORS = ['change', 'routines/edit'];
const IMPERSONAL_PARAMS = ['date', 'kind', 'topic', 'weekday'];

/**
 * The routes from the root to the top screen. The router's global hooks will not do: on a cold start they
 * lag behind a link, and later they hold parameters left over from earlier links.
 */
function topRoutes({ state, params }) {
  const top = state?.routes.at(state.index ?? -1) ?? (params?.screen && { ...params, name: params.screen });
  return top ? [top, ...topRoutes(top)] : [];
}

/** The `returnTo` for one of the parent's screens; null for Today. */
function linkTo({ name: route, params = {} }, hasAccount) {
  if (route === 'index') return null;
  const path = `/parent/${route}`
    .replace(/\/index$/, '')
    .replace(/\[(\w+)]/g, (_part, name) => encodeURIComponent(params[name]));
  const childIds = [params.child ?? []].flat();
  // With no account and no child, there is no telling whose car number or note a link holds.
  const isKept = (name) => hasAccount || childIds.length || IMPERSONAL_PARAMS.includes(name);
  const query = Object.entries(params).filter(([name]) => isKept(name) && !route.includes(`[${name}]`));
  return { href: withQuery(path, Object.fromEntries(query)), childIds };
}

/** Keeps `session.returnTo` at the parent's screen. For the layout of those screens. */
export function useRememberScreen() {
  const store = useStore();
  const navigation = useNavigation();
  const sending = useSelector((state) => state.drafts.some(({ status }) => status === 'submitting'));

  useEffect(() => {
    let shown;
    function remember(state) {
      const [layout, screen = { name: 'index' }] = topRoutes({ state });
      const { status, isSample, viewingSaved, accountId } = store.getState().session;
      const link = linkTo(screen, Boolean(accountId));
      const href = link?.href ?? TODAY_PATH;
      if (layout?.name !== 'parent' || href === shown) return;
      // While signed out, only a newer link replaces the waiting link. Browsing the saved plans does not.
      const isNewLink = viewingSaved ? EDITORS.includes(screen.name) : link && !shown;
      if (status === 'active' ? !isSample : isNewLink) store.dispatch(returnPlanned(link));
      shown = href;
    }
    remember(navigation.getState());
    return navigation.addListener('state', ({ data }) => remember(data.state));
  }, [navigation, store]);

  // A change that was sent is confirmed or kept as a draft, so its link must not offer it again.
  useEffect(() => {
    if (sending && !store.getState().session.isSample) store.dispatch(returnPlanned(null));
  }, [sending, store]);
}

/** Where to go now that a family has signed in, or null while that depends on children still loading. */
export function selectReturnHref({ session, plans, sync }) {
  const { returnTo, interrupted } = session;
  if (session.isSample || session.viewingSaved) return TODAY_PATH;
  if (interrupted.length) return interrupted[0].href;
  if (!returnTo) return TODAY_PATH;
  if (!returnTo.childIds.length) return returnTo.href;

  // A link that names somebody else's child is another family's, so none of it is followed.
  if (!plans.family) return sync.failure ? TODAY_PATH : null;
  return returnTo.childIds.every((id) => findChild(plans.family, id)) ? returnTo.href : TODAY_PATH;
}
