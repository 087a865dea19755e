import { dayPath, withQuery } from '@school-pickup/core/links';
import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export const goBack = (fallback = '/parent') =>
  router.canGoBack() ? router.back() : router.replace(fallback);

// The router would join a list of `params` with commas, and the editor would read it as one value.
export const openEditor = (params) => router.push(withQuery('/parent/change', params));

export const openDay = (date, childId) => router.push(dayPath(date, childId));

/** Opens Review on everything of one send that the school has not confirmed. */
export const openDrafts = (sendId) => openEditor({ send: sendId });

/**
 * Opens Review on taking back the changes of one `kind` that these children have on these dates. With
 * `requestIds`, other requests of that kind stay.
 */
export const openTakeBack = ({ kind = 'dismissal', childIds, dates, requestIds }) =>
  openEditor({ takeBack: kind, child: childIds, date: dates, request: requestIds });
