import { Activity, memo, useEffect, useState } from 'react';
import { CrashBoundary } from '@/components/CrashBoundary';
import { EditorForLink } from '@/components/editor/EditorForLink';
import { Screenings } from '@/components/health/Screenings';
import { RequestList } from '@/components/requests/RequestList';

const STARTS_MS = 200;
const ENDS_MS = 3000;

/**
 * Draws the heaviest screens once, hidden, while the parent reads Today. A first draw loads modules,
 * styles and date formats, and takes twice as long as a later one. React does hidden work only when
 * idle and runs none of its effects, so nothing is fetched, focused or saved.
 */
export const WarmUp = memo(function WarmUp({ childId, date }) {
  const [drawing, setDrawing] = useState(false);
  useEffect(() => {
    const timers = [setTimeout(setDrawing, STARTS_MS, true), setTimeout(setDrawing, ENDS_MS, false)];
    return () => timers.forEach(clearTimeout);
  }, []);

  if (!drawing) return null;
  return (
    <Activity mode="hidden">
      <CrashBoundary>
        <EditorForLink params={{ child: childId, date }} />
        <RequestList />
        <Screenings />
      </CrashBoundary>
    </Activity>
  );
});
