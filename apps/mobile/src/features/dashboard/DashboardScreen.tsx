import { type ReactNode, useState } from 'react';
import { listDashboardCards } from '../../data/metrics/dashboardCards';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen/Screen';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { Spinner } from '../../ui/Spinner';
import { SyncBanner } from '../account/SyncBanner';
import { DeviceBanners } from '../devices/DeviceBanners';
import { HomeWeekCard } from '../doctor/HomeWeekCard';
import { CurrentStepCard } from '../goals/CurrentStepCard';
import { InsightCards } from '../insights/InsightCards';
import { AddReadingSheet } from '../metrics/AddReadingSheet';
import { useAccount, useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { MetricCard } from './MetricCard';

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { sync, devices } = useAccount();
  const { today, formats } = useUser();
  const cards = useLive(listDashboardCards, today).value;
  const [adding, setAdding] = useState(false);
  const syncEverything = (): Promise<unknown> => Promise.all([sync.syncNow(), devices.syncAll()]);

  return (
    <Screen onRefresh={syncEverything}>
      <ScreenTitle title="Today" subtitle={formats.day(today, 'longDay')}>
        <IconButton label="Sync now" icon="sync" onPress={syncEverything} />
        <IconButton label="Settings" icon="cog-outline" onPress={() => navigation.navigate('Settings')} />
      </ScreenTitle>
      <Row wrap>
        <Button label="Add a reading" icon="plus" variant="secondary" grow onPress={() => setAdding(true)} />
        <Button
          label="Goals"
          icon="flag-outline"
          variant="secondary"
          grow
          onPress={() => navigation.navigate('Goals')}
        />
      </Row>
      <SyncBanner />
      <DeviceBanners />
      <HomeWeekCard />
      {!cards && <Spinner />}
      {cards?.length === 0 && (
        <EmptyState
          icon="bluetooth-connect"
          title="Pair a device to start"
          message="Readings from your cuff, scale, thermometer or watch will appear here. You can also add them by hand."
        >
          <Button label="Pair a device" onPress={() => navigation.navigate('AddDevice')} />
          <Button
            label="Import from another app"
            variant="quiet"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      )}
      {cards?.map((card) => (
        <MetricCard key={card.metric} card={card} />
      ))}
      {cards && (
        <>
          <CurrentStepCard />
          <InsightCards />
          <DietActivityNotice />
        </>
      )}
      {adding && <AddReadingSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
