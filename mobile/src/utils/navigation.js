import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export const goBack = (fallback = '/parent') =>
  router.canGoBack() ? router.back() : router.replace(fallback);

export const openEditor = (params) => router.push({ pathname: '/parent/change', params });

export const openDay = (date, child) =>
  router.push({ pathname: '/parent/day/[date]', params: child ? { date, child } : { date } });
