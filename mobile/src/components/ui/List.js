import { useImperativeHandle, useRef } from 'react';
import { FlatList, SectionList } from 'react-native';
import { Box } from './Box';
import { scrollProps } from './frame';

/**
 * A screen's scroller for many rows: a SectionList when given `sections`, and otherwise a FlatList. Children
 * scroll above the rows. `rowClassName` spaces the rows, and other props go to the list.
 */
export function List(props) {
  const {
    ref,
    className,
    onRefresh,
    refreshing,
    rowClassName = 'pb-4',
    renderItem,
    children,
    ...list
  } = props;
  const listRef = useRef(null);
  const Rows = list.sections ? SectionList : FlatList;
  useImperativeHandle(ref, () => listRef.current?.getScrollResponder());

  return (
    <Rows
      ref={listRef}
      {...scrollProps({ className, onRefresh, refreshing })}
      // Android would detach a text field that scrolls out of view, which closes the keyboard.
      removeClippedSubviews={false}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={children ? <Box className="gap-4 pb-4">{children}</Box> : null}
      // Padding, because a list does not count a gap when it sizes the rows that it has not drawn.
      renderItem={(row) => <Box className={rowClassName}>{renderItem(row)}</Box>}
      {...list}
    />
  );
}
