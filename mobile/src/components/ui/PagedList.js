import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from './Button';

/** Draws a long list a page at a time, so that its screen opens at once. */
export function PagedList({ items, pageSize, renderItem }) {
  const { t } = useText();
  const [count, setCount] = useState(pageSize);
  const left = items.length - count;
  return (
    <>
      {items.slice(0, count).map(renderItem)}
      {left > 0 && (
        <Button
          variant="ghost"
          title={t('common.showMore', { count: left })}
          onPress={() => setCount(count + pageSize)}
        />
      )}
    </>
  );
}
