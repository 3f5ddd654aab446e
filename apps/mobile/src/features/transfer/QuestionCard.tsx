import { EVERYONE, type Question, type Topic } from '@health/files/import/report';
import { type Role, roles } from '@health/files/import/vocabulary/roles';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { OptionList } from './OptionList';
import { fileLabel } from './wording';

interface Wording {
  title: string;
  doubt: (file: string, example: string) => string;
  labelOf: (option: string) => string | undefined;
}

const labels =
  (byOption: Partial<Record<string, string>>): Wording['labelOf'] =>
  (option) =>
    byOption[option];

const ALL_MINE = 'They are all mine';

const wordings: Record<Topic, Wording> = {
  weightUnit: {
    title: 'Which unit are the weights in?',
    doubt: (file, example) => `${file} has weights such as ${example}, with no unit.`,
    labelOf: labels({ kg: 'Kilograms', lb: 'Pounds', st: 'Stones' }),
  },
  distanceUnit: {
    title: 'Which unit are the distances in?',
    doubt: (file, example) => `${file} has distances such as ${example}, with no unit.`,
    labelOf: labels({ km: 'Kilometres', mi: 'Miles', m: 'Metres' }),
  },
  blankDate: {
    title: 'Which day are the rows with no date from?',
    doubt: (file, example) => `${file} has rows with a time, such as ${example}, but no date.`,
    labelOf: labels({ inherit: 'The same day as the row above', skip: 'Leave them out' }),
  },
  dateOrder: {
    title: 'Which comes first in the dates?',
    doubt: (file, example) => `${file} has dates such as ${example}.`,
    labelOf: labels({ DMY: 'The day', MDY: 'The month', YMD: 'The year' }),
  },
  person: {
    title: 'Which of these is you?',
    doubt: (file) => `${file} has readings under several names.`,
    labelOf: labels({ [EVERYONE]: ALL_MINE }),
  },
  height: {
    title: 'Which of these is you?',
    doubt: (file) => `${file} has readings for people of different heights.`,
    labelOf: (option) => (option === EVERYONE ? ALL_MINE : `Height ${option}`),
  },
  decimalMark: {
    title: 'How are decimals written?',
    doubt: (file, example) => `${file} has numbers such as ${example}.`,
    labelOf: labels({ '.': 'With a point, as in 1.5', ',': 'With a comma, as in 1,5' }),
  },
  clock: {
    title: 'Which clock are the times from?',
    doubt: (file, example) =>
      `${file} has times such as ${example}. Compare one with the app that it came from.`,
    labelOf: labels({ local: 'Local time, as that app shows', utc: 'Universal time (UTC)' }),
  },
  meaning: {
    title: 'What do these values measure?',
    doubt: (file, example) => `${file} calls them only “${example}”.`,
    labelOf: (option) => (option === 'ignored' ? 'Something else' : roles[option as Role].label),
  },
};

interface Props {
  question: Question;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({
  question: { topic, file, example, options },
  answer,
  onAnswer,
}: Props): ReactNode {
  const { title, doubt, labelOf } = wordings[topic];
  const choices = [...options]
    .sort((a, b) => Number(a === EVERYONE) - Number(b === EVERYONE))
    .map((value) => ({ value, label: labelOf(value) ?? value }));
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {doubt(fileLabel(file), example)}
        </Text>
      </Stack>
      <OptionList label={title} choices={choices} value={answer} onChange={onAnswer} />
    </Card>
  );
}
