import { titleOf } from '@health/domain/metrics/catalogue';
import { readingKinds } from '@health/domain/readings/readingKind';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useAppNavigation } from '../shell/navigation';
import { appearanceOf } from './appearance';

export function AddReadingSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Sheet title="What did you measure?" onClose={onClose}>
      <ListGroup>
        {readingKinds.map((kind) => (
          <ListRow
            key={kind}
            title={titleOf(kind)}
            icon={appearanceOf[kind].icon}
            iconColor={appearanceOf[kind].color}
            onPress={() => {
              onClose();
              navigation.navigate('ReadingForm', { kind, thenShow: kind });
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
