import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { useIsLargeText } from '../../ui/useIsLargeText';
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
  const actions = [
    { label: 'Add a reading', icon: 'plus', variant: 'secondary', onPress: () => setIsSheetOpen(true) },
    {
      label: 'Goals',
      icon: 'flag-outline',
      variant: 'secondary',
      onPress: () => navigation.navigate('Goals'),
    },
  ] as const;
  // With large text, two full-width buttons would push the first card and its advice off the screen.
  const isLargeText = useIsLargeText();
  return (
    <Stack>
      <ScreenTitle title="Today" subtitle={formats.day(today, 'longDay')}>
        {isLargeText && actions.map((action) => <IconButton key={action.label} {...action} />)}
        <IconButton label="Sync now" icon="sync" onPress={onSync} />
        <IconButton label="Settings" icon="cog-outline" onPress={() => navigation.navigate('Settings')} />
      </ScreenTitle>
      {!isLargeText && (
        <Row wrap>
          {actions.map((action) => (
            <Button key={action.label} grow {...action} />
          ))}
        </Row>
      )}
      <WorkoutBanner />
      <SyncBanner />
      <DeviceBanners />
      <HomeWeekCard />
      {isSheetOpen && <AddReadingSheet onClose={() => setIsSheetOpen(false)} />}
    </Stack>
  );
}
