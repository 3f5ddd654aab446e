import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { IconDisc, type IconName } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

function Point({ icon, title, children }: { icon: IconName; title: string; children: string }): ReactNode {
  return (
    <Row gap="m" align="flex-start">
      <IconDisc name={icon} />
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {children}
        </Text>
      </Stack>
    </Row>
  );
}

export function Disclaimer(): ReactNode {
  return (
    <Card>
      <Point icon="information-outline" title="It informs and never diagnoses">
        This app is not meant to diagnose, examine, treat or manage any medical condition.
      </Point>
      <Point icon="shield-check-outline" title="Use your devices safely">
        Follow the safety warnings that came with each device.
      </Point>
      <Point icon="stethoscope" title="Ask a doctor">
        Consult a doctor about any medical question, and about how much physical activity is right for you.
      </Point>
      <Point icon="food-apple-outline" title="Diet and activity advice">
        It is not suitable during pregnancy, under 18 or with type 1 diabetes.
      </Point>
    </Card>
  );
}

export function SleepNotice({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Card>
      <Point icon="weather-night" title="Sleep">
        Sleep features are not for people with a sleep disorder.
      </Point>
      {children}
    </Card>
  );
}
