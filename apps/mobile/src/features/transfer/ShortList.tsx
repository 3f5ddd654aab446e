import { Fragment, type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

const FIRST_ROWS = 6;
const MORE_ROWS = 40;

/** A section that shows its first rows, and more on request. It is hidden while it has none. */
export function ShortList<Item extends { id: string }>({ title, items, renderItem }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {items.slice(0, shown).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </ListGroup>
      {items.length > shown && (
        <Button label="Show more" variant="quiet" onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Section>
  );
}
