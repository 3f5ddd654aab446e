import type { ReactNode } from 'react';
import { getInbox } from '../../../data/devices/inboxQueries';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListScreen } from '../../../ui/screen/ListScreen';
import { Screen } from '../../../ui/screen/Screen';
import { Section } from '../../../ui/Section';
import { Spinner } from '../../../ui/Spinner';
import { useAccount } from '../../shell/contexts';
import type { ScreenProps } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import { useOfferUndo } from '../../shell/useOfferUndo';
import { HeldReadingRow } from './HeldReadingRow';
import { SlotQuestionCard } from './SlotQuestionCard';

export function ReviewInboxScreen({ navigation }: ScreenProps<'ReviewInbox'>): ReactNode {
  const { inbox } = useAccount().devices;
  const offerUndo = useOfferUndo();
  const { loaded, value } = useLive(getInbox);
  if (!loaded)
    return (
      <Screen>
        <Spinner />
      </Screen>
    );

  const { slotQuestions, readings, deviceNames } = value;
  if (slotQuestions.length + readings.length === 0)
    return (
      <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="check"
          color="activity"
          title="Nothing left to review"
          message="A reading waits here only when the app cannot be sure whose it is, when it was taken or that it is right."
        />
      </Screen>
    );

  const ids = readings.map(({ id }) => id);
  const idsWithSuggestedTime = readings
    .filter(({ doubts, time }) => doubts[0] === 'time' && time.moment)
    .map(({ id }) => id);
  const discardAll = async (): Promise<void> =>
    offerUndo(`${ids.length} readings discarded`, await inbox.discard(ids));
  const header = (
    <>
      {slotQuestions.map((question) => (
        <SlotQuestionCard
          key={`${question.deviceId}.${question.slot}`}
          {...question}
          deviceName={deviceNames[question.deviceId]}
          hasOtherSlots={slotQuestions.filter(({ deviceId }) => deviceId === question.deviceId).length > 1}
        />
      ))}
      {readings.length > 1 && (
        <Section
          title={`${readings.length} to check`}
          action={<Button label="Discard all" variant="quiet" onPress={discardAll} />}
        >
          {idsWithSuggestedTime.length > 1 && (
            <Button
              label="Use all likeliest times"
              variant="secondary"
              onPress={() => inbox.acceptSuggestedTimes(idsWithSuggestedTime)}
            />
          )}
        </Section>
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      items={readings}
      renderItem={(reading) => (
        <HeldReadingRow reading={reading} deviceName={deviceNames[reading.deviceId]} />
      )}
    />
  );
}
