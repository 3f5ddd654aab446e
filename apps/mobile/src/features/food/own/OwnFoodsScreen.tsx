import { helpingOf } from '@health/domain/food/food';
import type { ReactNode } from 'react';
import { listOwnItemsByName, type OwnItem } from '../../../data/food/ownFoodQueries';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { ListScreen } from '../../../ui/screen/ListScreen';
import { Spinner } from '../../../ui/Spinner';
import { useUser } from '../../shell/contexts';
import type { ScreenProps } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import { formatAmount, energyText, joinDetails } from '../wording';

export function OwnFoodsScreen({ navigation }: ScreenProps<'OwnFoods'>): ReactNode {
  const { formats } = useUser();
  const items = useLive(listOwnItemsByName);

  function row(item: OwnItem): ReactNode {
    const helping = helpingOf(item, item.usualAmount);
    return (
      <ListRow
        title={item.name}
        subtitle={joinDetails('recipe' in item && 'Recipe', formatAmount(helping, formats))}
        value={energyText([helping], formats)}
        onPress={() =>
          'recipe' in item
            ? navigation.navigate('RecipeForm', { recipe: item.recipe })
            : navigation.navigate('OwnFoodForm', { food: item.food })
        }
      />
    );
  }

  const empty = (
    <EmptyState
      icon="book-open-outline"
      color="food"
      title="Nothing of your own yet"
      message="Add a food from its label, or a recipe from its ingredients. Search will then find it first."
    />
  );
  const footer = (
    <Row wrap>
      <Button
        grow
        label="New recipe"
        variant="secondary"
        onPress={() => navigation.navigate('RecipeForm', {})}
      />
      <Button grow label="New food" icon="plus" onPress={() => navigation.navigate('OwnFoodForm', {})} />
    </Row>
  );
  return (
    <ListScreen
      items={items.value ?? []}
      renderItem={row}
      empty={items.loaded ? empty : <Spinner />}
      footer={footer}
    />
  );
}
