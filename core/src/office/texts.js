import { LIST_TEXTS } from '../languages/school.js';
import { createTranslator } from '../wording/index.js';

const translator = createTranslator(LIST_TEXTS);

export const listText = ({ language }, key, values) => translator.t(key, { ...values, lng: language });
