import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { DoctorPorts } from '@health/mobile/src/services/doctor/ports';
import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { BenchSection } from '../root/controls';
import type { Kit } from '../root/kit';

/** The browser's print dialog stands in for the share sheet, and can save the PDF. */
export function doctorKit(_core: CorePorts): Kit<DoctorPorts> {
  const state = observable({ html: '', reports: 0, vibrations: 0, screenHeld: false });

  const Panel = observer(function DoctorPanel() {
    return (
      <BenchSection title="Rest timer and printer">
        <p>
          {state.screenHeld ? 'The screen is kept on.' : 'The screen may sleep.'} Vibrations:{' '}
          {state.vibrations}.
        </p>
        {state.html ? (
          <iframe
            key={state.reports}
            title="Last report"
            srcDoc={state.html}
            onLoad={({ currentTarget }) => currentTarget.contentWindow?.print()}
            style={{ width: '100%', height: 240, background: 'white', colorScheme: 'light' }}
          />
        ) : (
          <p>A report opens the browser’s print dialog.</p>
        )}
      </BenchSection>
    );
  });

  const holdScreen = action((held: boolean) => void (state.screenHeld = held));
  return {
    Panel,
    ports: {
      reportPrinter: {
        offer: action(({ html }) => {
          state.html = html;
          state.reports += 1;
          return Promise.resolve();
        }),
        discardCopies: action(() => void (state.html = '')),
      },
      restAids: {
        keepScreenOn() {
          holdScreen(true);
          return () => holdScreen(false);
        },
        vibrate: action(() => void (state.vibrations += 1)),
      },
    },
  };
}
