import type { Pace } from '@health/domain/goals/pace';
import { isLosingTooFast, MOST_KG_A_WEEK } from '@health/domain/goals/safety';
import { guidanceSources } from '@health/domain/guidance/sources';
import type { ReactNode } from 'react';
import { getWeightTrend } from '../../data/goals/measuredDays';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { describePace } from './wording';

export function FastLossNotice({ pace }: { pace?: Pace }): ReactNode {
  const { formats } = useUser();
  if (!pace || !isLosingTooFast(pace)) return null;
  return (
    <Notice
      kind="warning"
      title="Your weight is falling quickly"
      message={`Losing more than ${formats.difference('weight', MOST_KG_A_WEEK)} a week is faster than is advised. Talk to your doctor about it.`}
      source={guidanceSources.rateOfLoss}
    />
  );
}

export function WeightTrendCard(): ReactNode {
  const { today, formats } = useUser();
  const { trendKg, pace } = useLive(getWeightTrend, today).value ?? {};
  if (trendKg === undefined) return null;
  const heading = pace?.clear && (pace.perWeek < 0 ? 'down' : 'up');
  return (
    <>
      <ListGroup>
        <ListRow
          icon={`trending-${heading || 'neutral'}`}
          iconColor="body"
          title={`Trend: ${formats.metric('weight', trendKg)}`}
          subtitle={
            pace
              ? describePace('weight', pace, formats)
              : 'Three weigh-ins over ten days will show your weekly rate.'
          }
        />
      </ListGroup>
      <FastLossNotice pace={pace} />
    </>
  );
}
