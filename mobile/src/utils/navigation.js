import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export const goBack = (fallback = '/parent') =>
  router.canGoBack() ? router.back() : router.replace(fallback);

export const openEditor = (params) => router.push({ pathname: '/parent/change', params });

export const openDay = (date, child) =>
  router.push({ pathname: '/parent/day/[date]', params: child ? { date, child } : { date } });

/** Opens Review on everything of one send that the school has not confirmed. */
export const openDrafts = (sendId) => openEditor({ send: sendId });

/**
 * Opens Review on taking back the changes of one `kind` that these children have on these dates. With
 * `requestIds`, other requests of that kind stay.
 */
export const openTakeBack = ({ kind = 'dismissal', childIds, dates, requestIds }) =>
  openEditor({ takeBack: kind, child: childIds, date: dates, ...(requestIds && { request: requestIds }) });
