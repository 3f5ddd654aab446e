import { SECOND_MS } from '@health/domain/time/durations';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { NearbyDevice } from '../../../services/devices/pairing/nearbyDevices';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useAccount } from '../../shell/contexts';
import { RadioNotice } from '../RadioNotice';

const HELP_DELAY_MS = 15 * SECOND_MS;

interface ResultsProps {
  nearby: readonly NearbyDevice[];
  onChoose: (nearby: NearbyDevice) => void;
}

function NothingFound(): ReactNode {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), HELP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasTimedOut ? (
    <Notice
      title="Not found yet"
      message="Devices can be found for only a minute or so. Repeat the steps above with it next to your phone, and check that no other phone is connected to it."
    />
  ) : (
    <Card>
      <Text color="muted">Looking for your device…</Text>
    </Card>
  );
}

function Results({ nearby, onChoose }: ResultsProps): ReactNode {
  const { colors } = useTheme();
  const renderRows = (expectedMatch: NearbyDevice['match']): ReactNode[] =>
    nearby
      .filter(({ match }) => match === expectedMatch)
      .map((device) =>
        expectedMatch === 'unsupported' ? (
          <ListRow
            key={device.advert.bleId}
            icon="cancel"
            iconColor="muted"
            title={device.name}
            subtitle="Not supported: it works only with its maker’s app"
          />
        ) : (
          <ListRow
            key={device.advert.bleId}
            icon="bluetooth"
            title={device.name}
            subtitle={device.hint}
            onPress={() => onChoose(device)}
          />
        ),
      );
  const likely = renderRows('likely');
  const others = [...renderRows('unsupported'), ...renderRows('unknown')];
  return (
    <>
      <Section
        title="Choose your device"
        action={<ActivityIndicator aria-label="Scanning" color={colors.accent} />}
      >
        {likely.length > 0 ? <ListGroup>{likely}</ListGroup> : <NothingFound />}
      </Section>
      {others.length > 0 && (
        <Section title="Other devices nearby">
          <ListGroup>{others}</ListGroup>
        </Section>
      )}
    </>
  );
}

export const ScanPage = observer(function ScanPage({
  steps,
  ...results
}: ResultsProps & { steps: readonly string[] }): ReactNode {
  const ready = useAccount().devices.radioState() === 'ready';
  return (
    <Screen>
      <RadioNotice />
      <Card>
        {steps.map((step, i) => (
          <Row key={step} gap="m" align="flex-start">
            <Text variant="strong" color="accent" style={{ flexShrink: 0, minWidth: 12 }}>
              {i + 1}
            </Text>
            <Text grow>{step}</Text>
          </Row>
        ))}
      </Card>
      {ready && <Results {...results} />}
    </Screen>
  );
});
