import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import { type ReactNode, useState } from 'react';
import type { DeviceKit } from '../devices/kit';
import { BenchButton, BenchNumber, BenchSection, BenchToggle } from '../root/controls';
import type { Kit } from '../root/kit';
import { exercise, liveSinceLastNight, sleepLastNight, walkSteps, wearForWeek } from './routines';
import { simulatedBand } from './simulatedBand';
import { simulatedStrap } from './simulatedStrap';
import type { SimulatedWearable } from './simulatedWearable';
import { simulatedWatch, type WatchMemory } from './watch/simulatedWatch';

const MEMORY_KEY = 'simulatedWatch';

/** The wearer leaves the phone behind, so it reconnects and syncs on their return. */
const awayWith = (wearable: SimulatedWearable, live: () => void) => (): void => {
  wearable.dropLink();
  live();
};

export function wearableKit({ clock }: CorePorts, { radio }: DeviceKit): Kit {
  const wrist = { bpm: 72 };
  const remembered = localStorage.getItem(MEMORY_KEY);
  const watch = simulatedWatch(
    clock,
    wrist,
    remembered ? (JSON.parse(remembered) as WatchMemory) : undefined,
  );
  const [band, strap] = [simulatedBand(clock, wrist), simulatedStrap(wrist)];
  for (const wearable of [watch, band, strap]) radio.add(wearable);
  addEventListener('pagehide', () => localStorage.setItem(MEMORY_KEY, JSON.stringify(watch.memory())));

  function Panel(): ReactNode {
    const [steps, setSteps] = useState(8000);
    const [minutes, setMinutes] = useState(30);
    const [kcal, setKcal] = useState(300);
    return (
      <>
        <BenchSection title="Watch">
          <p>
            Pair it first: it runs the app that the phone installs. Each act takes the latest free time in the
            past.
          </p>
          <BenchToggle label="In range" state={watch.inRange} />
          <BenchButton
            label="Wear since last night"
            onClick={awayWith(watch, () => liveSinceLastNight(watch, clock))}
          />
          <BenchButton label="Wear for a week" onClick={awayWith(watch, () => wearForWeek(watch, clock))} />
          <BenchButton label="Sleep a night" onClick={awayWith(watch, () => sleepLastNight(watch, clock))} />
          <BenchNumber label="Steps" value={steps} onChange={setSteps} />
          <BenchButton label="Take steps" onClick={awayWith(watch, () => walkSteps(watch, steps))} />
          <BenchNumber label="Minutes" value={minutes} onChange={setMinutes} />
          <BenchButton label="Walk" onClick={awayWith(watch, () => exercise(watch, 'walk', minutes))} />
          <BenchButton label="Run" onClick={awayWith(watch, () => exercise(watch, 'run', minutes))} />
          <BenchButton label="Cycle" onClick={awayWith(watch, () => exercise(watch, 'cycle', minutes))} />
          <BenchNumber label="Calories" value={kcal} onChange={setKcal} />
          <BenchButton
            label="Enter calories"
            disabled={!Number.isInteger(kcal) || kcal < 0}
            onClick={() => watch.enterCalories(kcal)}
          />
        </BenchSection>
        <BenchSection title="Band and strap">
          <BenchToggle label="Band in range" state={band.inRange} />
          <BenchToggle label="Strap in range" state={strap.inRange} />
          <BenchButton label="Take 500 steps" onClick={awayWith(band, () => band.walk(500))} />
          <BenchButton label="Restart the band" onClick={awayWith(band, band.restart)} />
        </BenchSection>
        <BenchSection title="Pulse">
          <BenchNumber label="Live heart rate" value={wrist.bpm} onChange={(bpm) => (wrist.bpm = bpm || 0)} />
        </BenchSection>
      </>
    );
  }

  return { ports: {}, Panel };
}
