import { createMemoryNotifier } from './memoryNotifier.service';

// A page cannot raise a notification once it is closed, so a browser only keeps the list.
export const deviceNotifier = createMemoryNotifier();

export async function prepareNotifier() {}

export const onReminderTapped = () => () => {};
