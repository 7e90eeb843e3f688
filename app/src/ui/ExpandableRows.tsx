import { Fragment, type ReactNode, useState } from 'react';
import { useTranslate } from '../i18n/use-translate.ts';
import { Button } from './Button.tsx';

interface ExpandableRowsProps<Item> {
  items: Item[];
  initialCount: number;
  renderItem(item: Item): ReactNode;
  /** With `onOpenAll`, for `items` that the server has capped. */
  totalCount?: number;
  onOpenAll?(): void;
}

const EXPANSION_ROW_COUNT = 50;

/** The first rows of a list inside a page that scrolls as a whole. */
export function ExpandableRows<Item extends { id: string }>(props: ExpandableRowsProps<Item>) {
  const { items, initialCount, renderItem, totalCount = items.length, onOpenAll } = props;
  const t = useTranslate();
  const [addedCount, setAddedCount] = useState(0);
  const maxCount = initialCount + addedCount;
  // A single further row is about as high as the button that would show it.
  const shownCount = items.length === maxCount + 1 ? items.length : maxCount;
  const nextCount = Math.min(EXPANSION_ROW_COUNT, items.length - shownCount);
  return (
    <>
      {items.slice(0, shownCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={t('common.showMore', { count: nextCount })}
          onPress={() => setAddedCount(addedCount + EXPANSION_ROW_COUNT)}
        />
      )}
      {nextCount <= 0 && totalCount > items.length && onOpenAll && (
        <Button variant="text" label={t('common.openAll', { count: totalCount })} onPress={onOpenAll} />
      )}
    </>
  );
}
