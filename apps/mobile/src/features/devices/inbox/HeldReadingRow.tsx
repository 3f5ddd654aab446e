import type { Doubt, HeldReading } from '@health/domain/devices/review';
import { figureText } from '@health/domain/format/quantityFormats';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Figure } from '../../../ui/Figure';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useAccount, useUser } from '../../shell/contexts';
import { useAppNavigation } from '../../shell/navigation';
import { useOfferUndo } from '../../shell/useOfferUndo';
import { useFormatReading } from './useFormatReading';

const ownerQuestion = { title: 'Is this reading yours?', keep: 'Mine', discard: 'Not mine' };
const unknownUserQuestion = { ...ownerQuestion, reason: 'The device did not say who was measured.' };

const questionByDoubt: Record<Doubt, typeof unknownUserQuestion> = {
  slot: unknownUserQuestion,
  owner: unknownUserQuestion,
  weight: { ...ownerQuestion, reason: 'It is far from your usual weight.' },
  range: {
    title: 'Keep this unusual reading?',
    reason: 'It is outside the range that the app expects. Measure again to be sure.',
    keep: 'Keep',
    discard: 'Discard',
  },
  time: {
    title: 'When was this taken?',
    reason: 'The device’s clock was not set, or had been changed.',
    keep: 'Set the time',
    discard: 'Discard',
  },
};

export function HeldReadingRow({
  reading,
  deviceName,
}: {
  reading: HeldReading;
  deviceName: string | undefined;
}): ReactNode {
  const navigation = useAppNavigation();
  const { inbox } = useAccount().devices;
  const { formats, today } = useUser();
  const offerUndo = useOfferUndo();
  const { figure, when } = useFormatReading()(reading);
  const {
    id,
    time,
    doubts: [doubt = 'time'],
  } = reading;
  const { title, reason, keep, discard } = questionByDoubt[doubt];
  const suggested = doubt === 'time' && time.moment && formats.relativeMoment(time.moment, today);
  return (
    <Stack role="group" aria-label={`${title} ${figureText(figure)}`} style={{ padding: space.l }}>
      <Stack gap="xs">
        <Text variant="strong">{title}</Text>
        <Figure parts={figure} />
        <Text variant="caption" color="muted">
          {[when, deviceName].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Text variant="caption">{suggested ? `${reason} The likeliest time is: ${suggested}.` : reason}</Text>
      {suggested && <Button label="Use that time" onPress={() => inbox.acceptSuggestedTimes([id])} />}
      <Row wrap>
        <Button
          label={keep}
          variant={suggested ? 'secondary' : 'primary'}
          grow
          onPress={() =>
            doubt === 'time' ? navigation.navigate('ReadingTime', { reading }) : inbox.keep(id)
          }
        />
        <Button
          label={discard}
          variant="secondary"
          grow
          onPress={async () => offerUndo('Reading discarded', await inbox.discard([id]))}
        />
      </Row>
    </Stack>
  );
}
