import { type ComponentProps, type ReactNode, useState } from 'react';
import { BenchButton, BenchNumber, BenchSection } from '../root/controls';
import type { Kit } from '../root/kit';
import { addSampleHistory } from './sampleHistory';

const histories = [
  { label: 'Load sample history', dayCount: 120, heavy: false },
  { label: 'Heavy month', dayCount: 30, heavy: true },
  { label: 'Heavy year', dayCount: 365, heavy: true },
  { label: 'Heavy ten years', dayCount: 3650, heavy: true },
];

export function SamplePanel({ account }: ComponentProps<Kit['Panel']>): ReactNode {
  const [seed, setSeed] = useState(1);
  const [status, setStatus] = useState('Adds invented data to the signed-in account.');

  async function load(dayCount: number, heavy: boolean): Promise<void> {
    if (!account) return;
    setStatus('Loading…');
    await addSampleHistory(account, dayCount, { seed, heavy, clock: account.ports.clock });
    setStatus(`Loaded ${dayCount} days.`);
  }

  return (
    <BenchSection title="Sample history">
      <p>{status}</p>
      {histories.map(({ label, dayCount, heavy }) => (
        <BenchButton key={label} label={label} disabled={!account} onClick={() => load(dayCount, heavy)} />
      ))}
      <BenchNumber label="Seed" value={seed} onChange={setSeed} />
    </BenchSection>
  );
}
