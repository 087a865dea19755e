import { router } from 'expo-router';

export const openView = (view) => router.setParams({ view });

export const openChild = (child) => router.push({ pathname: '/office/child', params: { child } });

/** Takes the parameters of the parents' `/parent/change`, of which `child` is required. */
export const openPhonedChange = (params) => router.push({ pathname: '/office/change', params });
