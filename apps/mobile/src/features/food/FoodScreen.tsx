import type { FoodEntry } from '@health/domain/food/foodEntry';
import { FIRST_DIARY_DAY } from '@health/domain/food/foodFields';
import { type Meal, mealAt, type MealOnDay, meals } from '@health/domain/food/meals';
import { MINUTE_MS } from '@health/domain/time/durations';
import { addDays, type LocalDay } from '@health/domain/time/localDay';
import { currentMoment } from '@health/domain/time/moment';
import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { getDiaryDay } from '../../data/food/diaryQueries';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Pager } from '../../ui/Pager';
import { Screen } from '../../ui/screen/Screen';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { Spinner } from '../../ui/Spinner';
import { useAccount, useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import { type TabRoutes, useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { useNow } from '../shell/useNow';
import { ChooseDaySheet } from './diary/ChooseDaySheet';
import { CopySheet } from './diary/CopySheet';
import { EnergyCard } from './diary/EnergyCard';
import { MealSection } from './diary/MealSection';
import { NutrientTotals } from './NutrientTotals';

export function FoodScreen(): ReactNode {
  const { today, formats } = useUser();
  const { clock } = useAccount().ports;
  const navigation = useAppNavigation();
  const tab = useNavigation<NavigationProp<TabRoutes, 'Food'>>();
  const day = useRoute<RouteProp<TabRoutes, 'Food'>>().params?.day ?? today;
  const diary = useLive(getDiaryDay, day).value;
  const currentMeal = mealAt(useNow(MINUTE_MS));
  const [choosingDay, setChoosingDay] = useState(false);
  const [copying, setCopying] = useState<{ entries: FoodEntry[]; meal?: Meal }>();

  // Today is left unset, so that the diary moves on at midnight.
  const show = (next: LocalDay): void => tab.setParams({ day: next === today ? undefined : next });
  const mealNow = (): MealOnDay => ({ day, meal: mealAt(currentMoment(clock)) });

  const footer = (
    <Row wrap>
      <Button
        grow
        label="Quick calories"
        variant="secondary"
        onPress={() => navigation.navigate('QuickCalories', mealNow())}
      />
      <Button
        grow
        label="Add food"
        icon="plus"
        onPress={() => navigation.navigate('FoodSearch', mealNow())}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <ScreenTitle title="Food" subtitle={formats.day(day, 'longDay')}>
        <IconButton label="Choose a day" icon="calendar-outline" onPress={() => setChoosingDay(true)} />
        <IconButton
          label="My foods and recipes"
          icon="book-open-outline"
          onPress={() => navigation.navigate('OwnFoods')}
        />
      </ScreenTitle>
      <Pager
        title={formats.relativeDay(day, today)}
        hasEarlier={day > FIRST_DIARY_DAY}
        hasLater={day < today || diary?.hasLaterEntries === true}
        onStep={(direction) => show(addDays(day, direction))}
      />
      {diary ? (
        <>
          <EnergyCard diary={diary} />
          <DietActivityNotice />
          {meals.map((meal) => (
            <MealSection
              key={`${diary.day} ${meal}`}
              diary={diary}
              meal={meal}
              isCurrent={diary.day === today && meal === currentMeal}
              onCopy={(entries) => setCopying({ entries, meal })}
            />
          ))}
          {diary.entries.length > 0 && (
            <>
              <Button
                label="Copy this day"
                icon="content-copy"
                variant="quiet"
                onPress={() => setCopying({ entries: diary.entries })}
              />
              <NutrientTotals title="Nutrients" entries={diary.entries} />
            </>
          )}
        </>
      ) : (
        <Spinner />
      )}
      {choosingDay && <ChooseDaySheet day={day} onChoose={show} onClose={() => setChoosingDay(false)} />}
      {copying && (
        <CopySheet {...copying} sourceDay={day} onCopied={show} onClose={() => setCopying(undefined)} />
      )}
    </Screen>
  );
}
