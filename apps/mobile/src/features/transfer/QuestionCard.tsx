import { EVERYONE, type Question, type Topic } from '@health/files/import/report';
import { type Role, roles } from '@health/files/import/vocabulary/roles';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { OptionList } from './OptionList';
import { getBaseName } from './wording';

interface QuestionText {
  title: string;
  describeAmbiguity: (file: string, example: string) => string;
  getOptionLabel: (option: string) => string | undefined;
}

const createLabelLookup =
  (byOption: Partial<Record<string, string>>): QuestionText['getOptionLabel'] =>
  (option) =>
    byOption[option];

const ALL_MINE = 'They are all mine';

const textByTopic: Record<Topic, QuestionText> = {
  weightUnit: {
    title: 'Which unit are the weights in?',
    describeAmbiguity: (file, example) => `${file} has weights such as ${example}, with no unit.`,
    getOptionLabel: createLabelLookup({ kg: 'Kilograms', lb: 'Pounds', st: 'Stones' }),
  },
  distanceUnit: {
    title: 'Which unit are the distances in?',
    describeAmbiguity: (file, example) => `${file} has distances such as ${example}, with no unit.`,
    getOptionLabel: createLabelLookup({ km: 'Kilometres', mi: 'Miles', m: 'Metres' }),
  },
  blankDate: {
    title: 'Which day are the rows with no date from?',
    describeAmbiguity: (file, example) => `${file} has rows with a time, such as ${example}, but no date.`,
    getOptionLabel: createLabelLookup({ inherit: 'The same day as the row above', skip: 'Leave them out' }),
  },
  dateOrder: {
    title: 'Which comes first in the dates?',
    describeAmbiguity: (file, example) => `${file} has dates such as ${example}.`,
    getOptionLabel: createLabelLookup({ DMY: 'The day', MDY: 'The month', YMD: 'The year' }),
  },
  person: {
    title: 'Which of these is you?',
    describeAmbiguity: (file) => `${file} has readings under several names.`,
    getOptionLabel: createLabelLookup({ [EVERYONE]: ALL_MINE }),
  },
  height: {
    title: 'Which of these is you?',
    describeAmbiguity: (file) => `${file} has readings for people of different heights.`,
    getOptionLabel: (option) => (option === EVERYONE ? ALL_MINE : `Height ${option}`),
  },
  decimalMark: {
    title: 'How are decimals written?',
    describeAmbiguity: (file, example) => `${file} has numbers such as ${example}.`,
    getOptionLabel: createLabelLookup({ '.': 'With a point, as in 1.5', ',': 'With a comma, as in 1,5' }),
  },
  clock: {
    title: 'Which clock are the times from?',
    describeAmbiguity: (file, example) =>
      `${file} has times such as ${example}. Compare one with the app that it came from.`,
    getOptionLabel: createLabelLookup({
      local: 'Local time, as that app shows',
      utc: 'Universal time (UTC)',
    }),
  },
  meaning: {
    title: 'What do these values measure?',
    describeAmbiguity: (file, example) => `${file} calls them only “${example}”.`,
    getOptionLabel: (option) => (option === 'ignored' ? 'Something else' : roles[option as Role].label),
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
  const { title, describeAmbiguity, getOptionLabel } = textByTopic[topic];
  const choices = [...options]
    .sort((a, b) => Number(a === EVERYONE) - Number(b === EVERYONE))
    .map((value) => ({ value, label: getOptionLabel(value) ?? value }));
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {describeAmbiguity(getBaseName(file), example)}
        </Text>
      </Stack>
      <OptionList label={title} choices={choices} value={answer} onChange={onAnswer} />
    </Card>
  );
}
