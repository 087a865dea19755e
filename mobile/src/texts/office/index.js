// The office's texts join the app's only when its page loads, so that parents never download them.
import { textsOf } from '..';
import child from './child';
import desk from './desk';
import school from './school';
import sheets from './sheets';

export const OFFICE_TEXTS = textsOf([child, desk, school, sheets]);
