export const canChangeIcon = false;

export async function setAppIcon() {}
