import { measuringTypes } from '@health/bluetooth/measuring/measuringDriver';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';
import { Button } from '../../../ui/Button';
import { Spinner } from '../../../ui/Spinner';
import { useAccount } from '../../shell/contexts';
import type { ScreenProps, TabRoutes } from '../../shell/navigation';
import { deviceAppearance } from '../appearance';
import { SharedDeviceSwitch } from '../SharedDeviceSwitch';
import { getFailureText } from '../wording';
import { NumberQuestion } from './NumberQuestion';
import { PairingPage } from './PairingPage';
import { ScanPage } from './ScanPage';

export const PairDeviceScreen = observer(function PairDeviceScreen({
  route,
  navigation,
}: ScreenProps<'PairDevice'>): ReactNode {
  const { type } = route.params;
  const { devices, ports } = useAccount();
  useEffect(() => {
    const started = devices.startPairing(type);
    return () => void started.close();
  }, [devices, type]);

  const pairing = devices.currentPairing();
  if (!pairing) return null;
  const { stage } = pairing;
  const { icon, color } = deviceAppearance[type];
  const createTabHandler = (screen: keyof TabRoutes) => () => navigation.popTo('Tabs', { screen });

  switch (stage.name) {
    case 'scanning':
      return (
        <ScanPage
          steps={pairing.steps}
          nearby={stage.nearby}
          onChoose={(nearby) => void pairing.pair(nearby)}
        />
      );
    case 'working':
      return (
        <PairingPage icon={icon} color={color} {...stage.message}>
          <Spinner label="Pairing" />
        </PairingPage>
      );
    case 'typing':
      return <NumberQuestion key={stage.field.label} {...stage} />;
    case 'choosing': {
      const choices = stage.choices.map(({ label, choose }, i) => (
        <Button key={label} label={label} variant={i === 0 ? 'primary' : 'secondary'} onPress={choose} />
      ));
      return <PairingPage icon={icon} color={color} {...stage.message} footer={choices} />;
    }
    case 'failed': {
      const { recovery, ...content } = getFailureText(stage.failure);
      const actions = (
        <>
          <Button
            label={recovery === 'addByHand' ? 'Choose another device' : 'Try again'}
            onPress={pairing.scanAgain}
          />
          {recovery === 'bluetoothSettings' && (
            <Button
              label="Open settings"
              variant="secondary"
              onPress={() => ports.radio.openSettings('bluetooth')}
            />
          )}
          {recovery === 'addByHand' && (
            <Button label="Go to the dashboard" variant="secondary" onPress={createTabHandler('Dashboard')} />
          )}
        </>
      );
      return <PairingPage icon="alert-circle-outline" color="danger" {...content} footer={actions} />;
    }
    case 'paired': {
      const defaultMessage = measuringTypes.includes(type)
        ? 'Take a measurement with the app open, and the reading appears by itself.'
        : 'It syncs by itself whenever it is near and the app is open.';
      return (
        <PairingPage
          icon="check"
          color="activity"
          title={`${stage.device.name} is paired`}
          message={stage.nextStep ?? defaultMessage}
          footer={<Button label="Done" onPress={createTabHandler('Devices')} />}
        >
          {measuringTypes.includes(type) && <SharedDeviceSwitch deviceId={stage.device.id} />}
        </PairingPage>
      );
    }
  }
});
