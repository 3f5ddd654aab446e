import { nutrientIds, nutrients, type Nutrition } from '@health/domain/food/nutrition';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { energyText, nutrientText } from './wording';

export function NutritionFacts({ title, nutrition }: { title: string; nutrition: Nutrition }): ReactNode {
  const { formats } = useUser();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="strong">{energyText([nutrition], formats)}</Text>
      </Row>
      {nutrientIds.map((id) => (
        <Row key={id} wrap justify="space-between">
          <Text color="muted">{nutrients[id].label}</Text>
          <Text>{nutrientText(nutrition, id, formats)}</Text>
        </Row>
      ))}
    </Card>
  );
}
