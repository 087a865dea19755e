import account from './account.js';
import alerts from './alerts.js';
import answer from './answer.js';
import auth from './auth.js';
import common from './common.js';
import dates from './dates.js';
import days from './days.js';
import editor from './editor.js';
import fields from './fields.js';
import help from './help.js';
import plans from './plans.js';
import presets from './presets.js';
import requests from './requests.js';
import result from './result.js';
import review from './review.js';
import routines from './routines.js';
import school from './school.js';
import settings from './settings.js';

export default {
  ...account,
  ...alerts,
  ...answer,
  ...auth,
  ...common,
  ...dates,
  ...days,
  ...editor,
  ...fields,
  ...help,
  ...plans,
  ...presets,
  ...requests,
  ...result,
  ...review,
  ...routines,
  ...school,
  ...settings,
};
