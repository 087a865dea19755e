// A phone has only the navigator's own ways out of a screen.
export const holdBrowserExits = () => undefined;
