import { wordingFor } from '@school-pickup/core/wording/index';
import { ApiError } from './api.service';
import { interceptUncaught, recordWithCrashlytics } from './crashlytics.service';

const EVERYDAY_CODES = ['offline', 'signed_out', 'storage_failed'];
const NATIVE_CODE = /^E(RR)?_[A-Z_]+$/;
const BUILT_IN_NAME = /^(Type|Range|Reference|Syntax|URI)Error$/;
const STACK_FRAME = /^\s*at .+:\d+:\d+\)?$/;

let paused = false;
const reported = new Set();

/** A server chooses its codes freely, so only those that the app knows are repeated. */
function codeOf(error) {
  const code = error?.code;
  if (error instanceof ApiError)
    return code === 'unreadable' || wordingFor('en').knows(code) ? code : 'api_error';
  if (typeof code === 'string' && NATIVE_CODE.test(code)) return code;
  return BUILT_IN_NAME.test(error?.name) ? error.name : 'Error';
}

/** A new error that holds only the place, a code and the stack's frames. Messages can quote anything. */
function anonymous(error, place) {
  const copy = new Error(`${place}: ${codeOf(error)}`);
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  copy.stack = [`Error: ${copy.message}`, ...frames].join('\n');
  return copy;
}

/** Reports what should not have happened, once a launch. `place` is a fixed word. It never throws. */
export function reportError(error, place) {
  if (paused || error?.refused || EVERYDAY_CODES.includes(error?.code)) return;
  const report = anonymous(error, place);
  if (reported.has(report.stack)) return;
  reported.add(report.stack);
  // Ignore the crash reporter's own failure, since there is nowhere to report it.
  recordWithCrashlytics(report).catch(() => {});
}

export function pauseReports(pause) {
  paused = pause;
}

/** Covers the errors that nothing caught. Returns the function that stops it. */
export const reportUncaught = () =>
  interceptUncaught((error, fatal) => {
    // A fatal error ends in a native crash, which is its report.
    if (!fatal) reportError(error, 'uncaught');
    return __DEV__ ? error : anonymous(error, 'uncaught');
  });
