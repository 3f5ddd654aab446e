import { Fragment, type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 40;

/** Renders `INITIAL_ROW_COUNT` rows and a button for more. Renders nothing if `items` is empty. */
export function ShortList<Item extends { id: string }>({ title, items, renderItem }: Props<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {items.slice(0, visibleCount).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </ListGroup>
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="quiet"
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
