import { pastMomentInput, toTypedMoment } from '@health/domain/input/momentInput';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import { MomentField } from '../../../ui/forms/DateTimeFields';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Text } from '../../../ui/Text';
import { useAccount, useUser } from '../../shell/contexts';
import type { ScreenProps } from '../../shell/navigation';

export function ReadingTimeScreen({ route, navigation }: ScreenProps<'ReadingTime'>): ReactNode {
  const { id, kind, values, time, arrived, deviceTime } = route.params.reading;
  const { devices, ports } = useAccount();
  const { formats } = useUser();
  const form = useValidatedForm(object({ moment: pastMomentInput(ports.clock) }), {
    moment: toTypedMoment(time.moment ?? arrived),
  });
  return (
    <FormScreen
      form={form}
      onSubmit={({ moment }) => devices.inbox.setTime(id, moment).then(navigation.goBack)}
    >
      <Card>
        <Figure parts={formats.figure(kind, values)} />
        <Text variant="caption" color="muted">
          {deviceTime === undefined
            ? 'The device sent no time with this reading.'
            : `The device’s clock showed ${formats.wallTime(deviceTime, 'date')}, ${formats.wallTime(deviceTime, 'time')}.`}
        </Text>
      </Card>
      <MomentField form={form} name="moment" label="When it was taken" />
    </FormScreen>
  );
}
