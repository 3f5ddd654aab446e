import type { ReportDocument } from '@health/files/report/report';

export interface ReportPrinter {
  /** Hands the report to the user, to send, save or print. Resolves whichever they choose. */
  offer(document: ReportDocument): Promise<void>;
  /** Deletes every copy that the app itself holds, including any from an earlier run. */
  discardCopies(): void;
}

/** What lets someone sit still through a rest without touching the phone. */
export interface RestAids {
  /** Returns the way to stop. */
  keepScreenOn(): () => void;
  vibrate(): void;
}

export interface DoctorPorts {
  reportPrinter: ReportPrinter;
  restAids: RestAids;
}
