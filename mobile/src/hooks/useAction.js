import { useRef, useState } from 'react';
import { reportError } from '@/services/reporter.service';

/** Runs one async job at a time, keeping whether it is `busy` and the `error` that it last threw. */
export function useAction(job) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    let error = null;
    try {
      await job(...args);
    } catch (thrown) {
      error = thrown;
      reportError(error, 'action');
    }
    running.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run };
}
