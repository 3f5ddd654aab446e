import type { ReactNode } from 'react';
import { getPullFraction } from '../../data/sync/syncQueries';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useLive } from '../shell/useLive';

export function HistoryProgress(): ReactNode {
  const fraction = useLive(getPullFraction).value;
  if (fraction === undefined) return null;
  return (
    <Notice
      icon="cloud-download-outline"
      title="Filling in your history"
      message={`${Math.floor(100 * fraction)}% done. You can use the app meanwhile.`}
    >
      <ProgressBar label="History fetched" fraction={fraction} />
    </Notice>
  );
}
