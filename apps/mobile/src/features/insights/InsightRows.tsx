import type { Finding } from '@health/domain/insights/finding';
import { topicOf } from '@health/domain/insights/rotation';
import { describeFinding } from '@health/domain/insights/wording';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { appearanceOf } from '../metrics/appearance';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

export function InsightRows({ findings }: { findings: readonly Finding[] }): ReactNode {
  const navigation = useAppNavigation();
  const { formats } = useUser();
  return (
    <ListGroup>
      {findings.map((finding) => {
        const { title, text } = describeFinding(finding, formats);
        const { icon, color } = appearanceOf[finding.metric];
        return (
          <ListRow
            key={topicOf(finding)}
            title={title}
            subtitle={text}
            label={`Insight: ${title}. ${text}`}
            icon={icon}
            iconColor={color}
            onPress={() => navigation.navigate('Insight', { finding })}
          />
        );
      })}
    </ListGroup>
  );
}
