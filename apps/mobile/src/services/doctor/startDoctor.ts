import { type HomeWeek, homeWeeks } from '@health/domain/doctor/homeWeek';
import { type Marker, markers } from '@health/domain/doctor/marker';
import type { ReportChoices } from '@health/domain/doctor/reportForm';
import { remindersOf } from '@health/domain/doctor/weekSchedule';
import type { Result } from '@health/domain/result';
import { getCurrentWeek } from '../../data/doctor/homeWeekQueries';
import type { AccountContext } from '../account/context';
import type { Undo } from '../account/undoableDeletes';
import type { NotificationsService } from '../notifications/startNotifications';
import { offerReport, type ReportFailure } from './offerReport';
import type { DoctorPorts } from './ports';

/** Saving with no id adds a new one. */
export interface DoctorService {
  /** Resolves with the week's id. */
  saveWeek(week: Omit<HomeWeek, 'id'> & { id?: string }): Promise<string>;
  /** Its readings stay. */
  removeWeek(id: string): Promise<Undo>;
  saveMarker(marker: Omit<Marker, 'id'> & { id?: string }): Promise<void>;
  removeMarker(id: string): Promise<Undo>;
  offerReport(
    choices: ReportChoices,
    onProgress: (fraction: number) => void,
  ): Promise<Result<void, ReportFailure>>;
}

export function startDoctor(
  context: AccountContext<DoctorPorts>,
  notifications: NotificationsService,
): DoctorService {
  const { store, deletes, ports } = context;

  notifications.keepScheduled('home_week', async (reader, today) => {
    const progress = await getCurrentWeek(reader, today);
    return progress ? remindersOf(progress) : [];
  });
  context.onClose(() => ports.reportPrinter.discardCopies());

  return {
    async saveWeek({ id = ports.randomId(), ...week }) {
      await store.write((transaction) => transaction.save(homeWeeks, [{ ...week, id }]));
      return id;
    },
    removeWeek: (id) => deletes.remove(homeWeeks, [id]),
    saveMarker: ({ id = ports.randomId(), ...marker }) =>
      store.write((transaction) => transaction.save(markers, [{ ...marker, id }])),
    removeMarker: (id) => deletes.remove(markers, [id]),
    offerReport: (choices, onProgress) => offerReport(context, choices, onProgress),
  };
}
