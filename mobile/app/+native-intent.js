import { SCHEME } from '@school-pickup/core/links';

const PARENT_LINK = new RegExp(`^${SCHEME}:/+(?=parent)`);

/**
 * Keeps a link's text as text. Given a whole address, the router decodes its query and parses it again, so
 * that "&" in a note would start a new parameter. It leaves a path alone, but for decoding "%" once more.
 */
export const redirectSystemPath = ({ path }) =>
  PARENT_LINK.test(path) ? path.replace(PARENT_LINK, '/').replaceAll('%25', '%2525') : path;
