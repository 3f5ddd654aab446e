import { isWeighed } from '@health/domain/food/food';
import { dayEaten, type FoodEntry, momentEaten, nameOfEntry } from '@health/domain/food/foodEntry';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { useUser } from '../../shell/contexts';
import { useAppNavigation } from '../../shell/navigation';
import { formatAmount, energyText, joinDetails } from '../wording';

const sourceNotes: Partial<Record<FoodEntry['source'], string>> = { watch: 'from watch', import: 'imported' };

export function EntryRow({ entry }: { entry: FoodEntry }): ReactNode {
  const { formats } = useUser();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={nameOfEntry(entry)}
      subtitle={joinDetails(
        formatAmount(entry, formats) ?? formats.time(momentEaten(entry)),
        entry.estimate && 'estimate',
        sourceNotes[entry.source],
      )}
      value={energyText([entry], formats)}
      onPress={() =>
        isWeighed(entry)
          ? navigation.navigate('FoodEntryForm', { entry })
          : navigation.navigate('QuickCalories', { entry, day: dayEaten(entry), meal: entry.meal })
      }
    />
  );
}
