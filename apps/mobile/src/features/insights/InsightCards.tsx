import { chooseForDay } from '@health/domain/insights/rotation';
import { memo, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { InsightRows } from './InsightRows';
import { useFindings } from './useFindings';

const AFTER_FIRST_PAINT_MS = 600;

export const InsightCards = memo(function InsightCards(): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useUser();
  const { findings } = useFindings(AFTER_FIRST_PAINT_MS);
  if (!findings?.length) return null;

  const chosen = chooseForDay(findings, today);
  return (
    <Section
      title="Insights"
      action={<Button label="See all" variant="quiet" onPress={() => navigation.navigate('Insights')} />}
    >
      {chosen.length > 0 ? (
        <InsightRows findings={chosen} />
      ) : (
        <Card>
          <Text color="muted">Nothing new today.</Text>
        </Card>
      )}
    </Section>
  );
});
