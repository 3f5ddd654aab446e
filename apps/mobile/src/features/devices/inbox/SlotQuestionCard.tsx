import type { ReactNode } from 'react';
import type { SlotQuestion } from '../../../data/devices/inboxQueries';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useAccount } from '../../shell/contexts';
import { useOfferUndo } from '../../shell/useOfferUndo';
import { countOf } from '../wording';
import { useReadingWords } from './useReadingWords';

const SHOWN = 3;

export function SlotQuestionCard(props: SlotQuestion & { deviceName: string | undefined }): ReactNode {
  const { deviceId, slot, readings, deviceName = 'This device' } = props;
  const { inbox } = useAccount().devices;
  const offerUndo = useOfferUndo();
  const wordsOf = useReadingWords();
  const title = readings.length === 1 ? 'Is this reading yours?' : 'Are these readings yours?';
  const disown = async (): Promise<void> =>
    offerUndo('That user is left out', await inbox.disownSlot(deviceId, slot));
  return (
    <Stack role="group" aria-label={title}>
      <Card>
        <Text variant="heading">{title}</Text>
        <Stack gap="xs">
          {readings.slice(0, SHOWN).map((reading) => (
            <Row key={reading.id} wrap justify="space-between">
              <Figure parts={wordsOf(reading).figure} size="heading" />
              <Text variant="caption" color="muted">
                {wordsOf(reading).when}
              </Text>
            </Row>
          ))}
          {readings.length > SHOWN && (
            <Text color="muted">and {countOf(readings.length - SHOWN, 'earlier reading')}</Text>
          )}
        </Stack>
        <Text variant="caption" color="muted">
          {deviceName} keeps each user’s readings apart. Say once which user is you, and only those are saved.
        </Text>
        <Row wrap>
          <Button label="This is me" grow onPress={() => inbox.claimSlot(deviceId, slot)} />
          <Button label="Someone else" variant="secondary" grow onPress={disown} />
        </Row>
      </Card>
    </Stack>
  );
}
