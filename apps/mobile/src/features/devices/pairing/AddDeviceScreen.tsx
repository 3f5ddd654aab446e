import { measuringTypes } from '@health/bluetooth/measuring/measuringDriver';
import { type DeviceType, deviceTypeLabels, deviceTypes } from '@health/domain/devices/deviceType';
import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { ScreenProps } from '../../shell/navigation';
import { deviceAppearance } from '../appearance';
import { RadioNotice } from '../RadioNotice';

const wornTypes = deviceTypes.filter((type) => !measuringTypes.includes(type));

export function AddDeviceScreen({ navigation }: ScreenProps<'AddDevice'>): ReactNode {
  const renderTypeRow = (type: DeviceType): ReactNode => (
    <ListRow
      key={type}
      icon={deviceAppearance[type].icon}
      iconColor={deviceAppearance[type].color}
      title={deviceTypeLabels[type]}
      subtitle={deviceAppearance[type].examples}
      onPress={() => navigation.navigate('PairDevice', { type })}
    />
  );
  return (
    <Screen>
      <RadioNotice />
      <Section title="For measuring">
        <ListGroup>{measuringTypes.map(renderTypeRow)}</ListGroup>
      </Section>
      <Section title="For wearing">
        <ListGroup>{wornTypes.map(renderTypeRow)}</ListGroup>
      </Section>
      <Text variant="caption" color="muted" center>
        Follow the safety warnings that came with your device.
      </Text>
    </Screen>
  );
}
