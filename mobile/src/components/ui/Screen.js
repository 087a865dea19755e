import { useRef } from 'react';
import { ScrollContext } from '@/hooks/useReveal';
import { goBack } from '@/utils/navigation';
import { Box } from './Box';
import { Header } from './Header';
import { List } from './List';
import { SessionStrip } from './SessionStrip';
import { SafeFrame, Scroller } from './frame';

/**
 * A whole screen: the session's strip, a header (`title`, `subtitle`, `actions`, `onBack`), scrolling
 * children, and a `footer` that stays above the keyboard. `onBack={null}` leaves the back tile out.
 * `list` takes a FlatList's or SectionList's props, for many rows below the children.
 */
export function Screen({ children, list, footer, wide, centred, onRefresh, refreshing, ...header }) {
  const scrollRef = useRef(null);
  const column = ['w-full self-center', wide ? 'max-w-5xl' : 'max-w-xl'];
  const content = [column, 'grow p-4', centred && 'justify-center'];
  const scroll = { ref: scrollRef, onRefresh, refreshing, children };

  return (
    <SafeFrame>
      <SessionStrip />
      {header.title ? (
        <Box className="border-b border-gray-100">
          <Box className={column}>
            <Header onBack={goBack} {...header} />
          </Box>
        </Box>
      ) : null}
      <ScrollContext.Provider value={scrollRef}>
        {list ? (
          <List className={content} {...scroll} {...list} />
        ) : (
          <Scroller className={[content, 'gap-4 pb-8']} {...scroll} />
        )}
      </ScrollContext.Provider>
      {footer ? (
        <Box className="border-t border-gray-200">
          <Box className="w-full max-w-xl gap-2 self-center px-4 py-3">{footer}</Box>
        </Box>
      ) : null}
    </SafeFrame>
  );
}
