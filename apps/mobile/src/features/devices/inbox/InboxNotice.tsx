import type { ReactNode } from 'react';
import { getInbox } from '../../../data/devices/inboxQueries';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { useAppNavigation } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import { HeldReadingRow } from './HeldReadingRow';
import { SlotQuestionCard } from './SlotQuestionCard';

/** Renders a single question inline. Several questions render a link to the inbox screen. */
export function InboxNotice(): ReactNode {
  const navigation = useAppNavigation();
  const inbox = useLive(getInbox).value;
  if (!inbox) return null;
  const { slotQuestions, readings, deviceNames } = inbox;
  const [question, reading] = [slotQuestions[0], readings[0]];

  if (slotQuestions.length + readings.length > 1) {
    const count = readings.length + slotQuestions.flatMap((each) => each.readings).length;
    return (
      <Notice
        kind="warning"
        icon="inbox-outline"
        title={`${count} readings to review`}
        message="They stay out of your history until you have checked them."
      >
        <Button label="Review readings" onPress={() => navigation.navigate('ReviewInbox')} />
      </Notice>
    );
  }
  if (question) return <SlotQuestionCard {...question} deviceName={deviceNames[question.deviceId]} />;
  return (
    reading && (
      <ListGroup>
        <HeldReadingRow reading={reading} deviceName={deviceNames[reading.deviceId]} />
      </ListGroup>
    )
  );
}
