import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { SyncBanner } from '../account/SyncBanner';
import { WorkoutBanner } from '../activities/WorkoutBanner';
import { DeviceBanners } from '../devices/DeviceBanners';
import { HomeWeekCard } from '../doctor/HomeWeekCard';
import { AddReadingSheet } from '../metrics/AddReadingSheet';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

export function DashboardHeader({ onSync }: { onSync: () => Promise<unknown> }): ReactNode {
  const navigation = useAppNavigation();
  const { today, formats } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Stack>
      <ScreenTitle title="Today" subtitle={formats.day(today, 'longDay')}>
        <IconButton label="Sync now" icon="sync" onPress={onSync} />
        <IconButton label="Settings" icon="cog-outline" onPress={() => navigation.navigate('Settings')} />
      </ScreenTitle>
      <Row wrap>
        <Button
          label="Add a reading"
          icon="plus"
          variant="secondary"
          grow
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label="Goals"
          icon="flag-outline"
          variant="secondary"
          grow
          onPress={() => navigation.navigate('Goals')}
        />
      </Row>
      <WorkoutBanner />
      <SyncBanner />
      <DeviceBanners />
      <HomeWeekCard />
      {isSheetOpen && <AddReadingSheet onClose={() => setIsSheetOpen(false)} />}
    </Stack>
  );
}
