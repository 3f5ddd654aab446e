import type { Helping } from '@health/domain/food/food';
import { type FoodEntry, nameOfEntry } from '@health/domain/food/foodEntry';
import { exceptFoodsIn, foodKeyOf } from '@health/domain/food/logging';
import { type Meal, mealLabels } from '@health/domain/food/meals';
import { type ReactNode, useState } from 'react';
import type { DiaryDay } from '../../../data/food/diaryQueries';
import { listRecentHelpings } from '../../../data/food/habitQueries';
import { IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { Text } from '../../../ui/Text';
import { MIN_TARGET, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useAccount, useUser } from '../../shell/contexts';
import { useAppNavigation } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import { useOfferUndo } from '../../shell/useOfferUndo';
import { AddRow } from '../AddRow';
import { RecentRow } from '../RecentRow';
import { energyText, itemCountText, joinDetails, mealInSentence } from '../wording';
import { EntryRow } from './EntryRow';

const RECENT_COUNT = 5;

interface Props {
  diary: DiaryDay;
  meal: Meal;
  /** The current meal starts with its recent foods expanded. */
  isCurrent: boolean;
  onCopy: (entries: FoodEntry[]) => void;
}

export function MealSection({ diary, meal, isCurrent, onCopy }: Props): ReactNode {
  const { today, formats } = useUser();
  const { food } = useAccount();
  const navigation = useAppNavigation();
  const offerUndo = useOfferUndo();
  const [opened, setOpened] = useState<boolean>();

  const { day } = diary;
  const name = mealInSentence(meal);
  const entries = diary.entries.filter((entry) => entry.meal === meal);
  const dayBefore = diary.dayBefore.filter((entry) => entry.meal === meal);
  const recent = exceptFoodsIn(useLive(listRecentHelpings, meal).value ?? [], entries).slice(0, RECENT_COUNT);
  const showsRecent = recent.length > 0 && (opened ?? isCurrent);

  const logAgain = async (helping: Helping): Promise<void> =>
    offerUndo(`${nameOfEntry(helping)} added`, await food.log([helping], { day, meal }));
  const repeatMeal = async (): Promise<void> =>
    offerUndo(`${itemCountText(dayBefore.length)} copied`, await food.copy(dayBefore, day));

  return (
    <Stack role="group" aria-label={mealLabels[meal]}>
      <ListGroup>
        <Row wrap gap="xs" style={{ padding: space.m, paddingLeft: space.l }}>
          <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
            <Text variant="heading" role="heading" aria-level={2}>
              {mealLabels[meal]}
            </Text>
            <Text variant="caption" color="muted">
              {entries.length > 0 ? energyText(entries, formats) : 'Nothing logged'}
            </Text>
          </Stack>
          <Row gap="xs">
            {entries.length > 0 && (
              <IconButton label={`Copy ${name}`} icon="content-copy" onPress={() => onCopy(entries)} />
            )}
            <IconButton
              label={`Add to ${name}`}
              icon="plus"
              variant="secondary"
              onPress={() => navigation.navigate('FoodSearch', { day, meal })}
            />
          </Row>
        </Row>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {recent.length > 0 && (
          <Touchable
            label={`Recent foods for ${name}`}
            aria-expanded={showsRecent}
            onPress={() => setOpened(!showsRecent)}
          >
            <Row style={{ minHeight: MIN_TARGET, paddingHorizontal: space.l }}>
              <Icon name="history" color="accent" />
              <Text variant="label" color="accent" grow>
                Recent foods
              </Text>
              <Icon name={showsRecent ? 'chevron-up' : 'chevron-down'} color="accent" />
            </Row>
          </Touchable>
        )}
        {showsRecent && entries.length === 0 && dayBefore.length > 1 && (
          <AddRow
            title={day === today ? 'Same as yesterday' : 'Same as the day before'}
            details={[joinDetails(itemCountText(dayBefore.length), energyText(dayBefore, formats))]}
            icon="plus-circle-multiple-outline"
            onPress={repeatMeal}
          />
        )}
        {showsRecent &&
          recent.map((helping) => (
            <RecentRow key={foodKeyOf(helping)} helping={helping} onPress={() => logAgain(helping)} />
          ))}
      </ListGroup>
    </Stack>
  );
}
