import type { ReactNode } from 'react';
import type { SlotQuestion } from '../../../data/devices/inboxQueries';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useFeedback } from '../../../ui/feedback/feedback';
import { Figure } from '../../../ui/Figure';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useAccount } from '../../shell/contexts';
import { useOfferUndo } from '../../shell/useOfferUndo';
import { formatCount } from '../wording';
import { useFormatReading } from './useFormatReading';

const PREVIEW_COUNT = 3;

interface Props extends SlotQuestion {
  deviceName: string | undefined;
  /** The inbox holds another slot of this device, whose readings a claim deletes permanently. */
  hasOtherSlots?: boolean;
}

export function SlotQuestionCard(props: Props): ReactNode {
  const { deviceId, slot, readings, deviceName = 'This device', hasOtherSlots = false } = props;
  const { confirm } = useFeedback();
  const { inbox } = useAccount().devices;
  const offerUndo = useOfferUndo();
  const formatReading = useFormatReading();
  const title = readings.length === 1 ? 'Is this reading yours?' : 'Are these readings yours?';
  const rejectSlot = async (): Promise<void> =>
    offerUndo('That user is left out', await inbox.disownSlot(deviceId, slot));

  async function claimSlot(): Promise<void> {
    const confirmed =
      !hasOtherSlots ||
      (await confirm({
        title: `Save ${formatCount(readings.length, 'reading')} as yours?`,
        message: 'The readings of the device’s other users are then removed from this phone.',
        confirmLabel: 'Save as mine',
      }));
    if (confirmed) await inbox.claimSlot(deviceId, slot);
  }

  return (
    <Stack role="group" aria-label={title}>
      <Card>
        <Text variant="heading">{title}</Text>
        <Stack gap="xs">
          {readings.slice(0, PREVIEW_COUNT).map((reading) => (
            <Row key={reading.id} wrap justify="space-between">
              <Figure parts={formatReading(reading).figure} size="heading" />
              <Text variant="caption" color="muted">
                {formatReading(reading).when}
              </Text>
            </Row>
          ))}
          {readings.length > PREVIEW_COUNT && (
            <Text color="muted">and {formatCount(readings.length - PREVIEW_COUNT, 'earlier reading')}</Text>
          )}
        </Stack>
        <Text variant="caption" color="muted">
          {deviceName} keeps each user’s readings apart. Say once which user is you, and only those are saved.
        </Text>
        <Row wrap>
          <Button label="This is me" grow onPress={claimSlot} />
          <Button label="Someone else" variant="secondary" grow onPress={rejectSlot} />
        </Row>
      </Card>
    </Stack>
  );
}
