import { weightUnitOf } from '@health/domain/units/preferences';
import type { ReactNode } from 'react';
import { getWeightKgOn } from '../../data/profile/profileQueries';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { AccountSettings } from '../account/AccountSettings';
import { GpsSetting } from '../activities/GpsSetting';
import { BackgroundSyncSetting } from '../devices/BackgroundSyncSetting';
import { NotificationsSetting } from '../notifications/NotificationsSetting';
import { useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import type { ScreenProps } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { DataSettings } from '../transfer/DataSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { profile, person, today, formats } = useUser();
  const weightKg = useLive(getWeightKgOn, profile, today).value;
  return (
    <Screen>
      <ListGroup>
        <ListRow
          icon="account-outline"
          title="Profile"
          subtitle={`${person.ageYears} years, ${formats.quantity(profile.heightCm, formats.units.height)}`}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="scale-bathroom"
          title="Weight and BMI"
          subtitle={weightKg === undefined ? ' ' : formats.metric('weight', weightKg)}
          onPress={() => navigation.navigate('MetricDetail', { metric: 'weight' })}
        />
        <ListRow
          icon="ruler"
          title="Units"
          subtitle={`${weightUnitOf(profile)}, ${formats.units.distance.symbol}, ${formats.units.of('tempC').symbol}`}
          onPress={() => navigation.navigate('Units')}
        />
        <NotificationsSetting />
      </ListGroup>
      <DietActivityNotice />
      <Section title="Battery">
        <ListGroup>
          <BackgroundSyncSetting />
          <GpsSetting />
        </ListGroup>
      </Section>
      <Section title="For your doctor">
        <ListGroup>
          <ListRow
            icon="calendar-heart"
            title="Home blood pressure week"
            onPress={() => navigation.navigate('HomeWeek')}
          />
          <ListRow
            icon="file-document-outline"
            title="Report"
            onPress={() => navigation.navigate('Report')}
          />
        </ListGroup>
      </Section>
      <DataSettings />
      <Section title="About">
        <ListGroup>
          <ListRow
            icon="information-outline"
            title="Disclaimer and sources"
            onPress={() => navigation.navigate('Disclaimer')}
          />
        </ListGroup>
      </Section>
      <AccountSettings />
    </Screen>
  );
}
