import type { Helping } from '@health/domain/food/food';
import { nameOfEntry } from '@health/domain/food/foodEntry';
import type { ReactNode } from 'react';
import type { PressHandler } from '../../ui/Touchable';
import { useUser } from '../shell/contexts';
import { AddRow } from './AddRow';
import { formatAmount, energyText, joinDetails } from './wording';

export function RecentRow({ helping, onPress }: { helping: Helping; onPress: PressHandler }): ReactNode {
  const { formats } = useUser();
  const details = joinDetails(formatAmount(helping, formats), energyText([helping], formats));
  return <AddRow title={nameOfEntry(helping)} details={[details]} onPress={onPress} />;
}
