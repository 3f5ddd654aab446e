import type { ComponentProps, ReactNode } from 'react';
import { BenchButton, BenchSection } from '../root/controls';
import type { Kit } from '../root/kit';
import { addLinkedHistory, planted } from './linkedHistory';

export function InsightPanel({ account }: ComponentProps<Kit['Panel']>): ReactNode {
  return (
    <BenchSection title="History with a link">
      <p>
        For an empty account: {planted.dayCount} invented days in which 1,000 mg of sodium adds{' '}
        {planted.mmHgPerGramSodium} mmHg the next day, and the true burn is {planted.burnKcal} kcal.
      </p>
      <BenchButton
        label="Load linked history"
        disabled={!account}
        onClick={() => account && addLinkedHistory(account)}
      />
    </BenchSection>
  );
}
