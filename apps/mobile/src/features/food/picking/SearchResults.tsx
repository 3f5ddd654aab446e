import type { FoodItem } from '@health/domain/food/food';
import type { FoodSearch } from '@health/food/search/searchFoods';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Stack } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { Text } from '../../../ui/Text';
import { useUser } from '../../shell/contexts';
import { useAppNavigation } from '../../shell/navigation';
import { AddRow } from '../AddRow';
import { energyText, joinDetails, macronutrientText } from '../wording';

const PAGE_SIZE = 12;

interface Props {
  search: FoodSearch;
  query: string;
  onChoose: (item: FoodItem) => Promise<void>;
}

export function SearchResults({ search, query: typedQuery, onChoose }: Props): ReactNode {
  // The text field renders first, and a query that the next keystroke replaces is skipped.
  const query = useDeferredValue(typedQuery);
  const { formats } = useUser();
  const navigation = useAppNavigation();
  const [extended, setExtended] = useState({ query, limit: PAGE_SIZE });
  const limit = extended.query === query ? extended.limit : PAGE_SIZE;
  const { items, hasMore, matchedAll } = useMemo(() => search(query, limit), [search, query, limit]);

  const create = (
    <Button
      label="Create this food"
      icon="pencil-plus-outline"
      variant="secondary"
      onPress={() => navigation.navigate('OwnFoodForm', { name: query })}
    />
  );
  if (items.length === 0) {
    return (
      <EmptyState
        icon="food-apple-outline"
        color="food"
        title="No food found"
        message={`Nothing matches “${query}”. Try another word, or add it yourself from its label.`}
      >
        {create}
      </EmptyState>
    );
  }
  return (
    <>
      {!matchedAll && (
        <>
          <Text color="muted">No food has all of those words. Create it, or choose one that is close.</Text>
          {create}
        </>
      )}
      <Stack role="group" aria-label="Search results">
        <ListGroup>
          {items.map((item) => (
            <AddRow
              key={item.id}
              title={item.name}
              details={[
                joinDetails(
                  `${energyText([item.per100g], formats)} per 100\u00a0g`,
                  item.estimate && 'estimate',
                  item.own && 'yours',
                ),
                macronutrientText(item.per100g, formats),
              ]}
              onPress={() => onChoose(item)}
            />
          ))}
        </ListGroup>
      </Stack>
      {hasMore && (
        <Button
          label="Show more"
          variant="quiet"
          onPress={() => setExtended({ query, limit: limit + PAGE_SIZE })}
        />
      )}
      {matchedAll && create}
      <Text variant="footnote" color="muted">
        Nutrients: US Department of Agriculture (USDA), National Nutrient Database for Standard Reference,
        Release 28.
      </Text>
    </>
  );
}
