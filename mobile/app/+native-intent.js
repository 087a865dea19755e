import { SCHEME } from '@school-pickup/core/links';

const APP_LINK = new RegExp(`^${SCHEME}:/+(?=parent|auth)`);

/**
 * Turns a link into a path. The router parses a whole address twice, so "&" in a note would start a new
 * parameter. In a path it only decodes "%" a second time, so "%" is encoded twice.
 */
export const redirectSystemPath = ({ path }) =>
  APP_LINK.test(path) ? path.replace(APP_LINK, '/').replaceAll('%25', '%2525') : path;
