import { button } from './steps.js';

export const toggle = (page, name) => page.getByRole('switch', { name });

export const isOn = (page, role, name) => page.getByRole(role, { name, checked: true }).first().waitFor();

/** From Today to Settings, and on to one of its screens. */
export async function openSettings(page, entry) {
  await button(page, /^(Settings|Ajustes)$/).click();
  if (entry) await button(page, entry).click();
}

export const confirmDialog = (page, name) => button(page.getByRole('dialog'), name).click();

/** From Settings: "Sign out" or "Switch account", and yes to its question. */
export async function leaveAccount(page, name = 'Sign out') {
  await button(page, name).click();
  await confirmDialog(page, name);
}
