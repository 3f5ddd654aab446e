import { type ReactNode, useState } from 'react';
import { Card } from '../../ui/Card';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { OptionList } from './OptionList';

// Hermes cannot enumerate time zones, so this lists one city per widely used offset and DST rule.
const citiesByRegion = {
  Africa: 'Abidjan Cairo Casablanca Johannesburg Lagos Nairobi',
  America: `Anchorage Bogota Caracas Chicago Denver Halifax Los_Angeles Mexico_City New_York Phoenix Santiago
    Sao_Paulo St_Johns`,
  Asia: 'Bangkok Dhaka Dubai Jerusalem Kabul Karachi Kathmandu Kolkata Riyadh Shanghai Singapore Tehran Tokyo Yangon',
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Europe: 'Athens Berlin Istanbul London Moscow Paris',
  Pacific: 'Auckland Honolulu',
};

const cities = Object.entries(citiesByRegion)
  .flatMap(([region, names]) =>
    names.split(/\s+/).map((name) => ({ value: `${region}/${name}`, label: name.replace('_', ' ') })),
  )
  .sort((a, b) => (a.label < b.label ? -1 : 1));

const choices = [{ value: undefined, label: 'Same as this phone' }, ...cities];

interface Props {
  zone: string | undefined;
  onChange: (zone: string | undefined) => void;
}

export function HomeZoneRow({ zone, onChange }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectZone(selectedZone: string | undefined): void {
    setIsPickerOpen(false);
    if (selectedZone !== zone) onChange(selectedZone);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="earth"
          title="Time zone of these readings"
          subtitle={choices.find(({ value }) => value === zone)?.label}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <Sheet title="Where were they taken?" onClose={() => setIsPickerOpen(false)}>
          <Text color="muted">
            The file does not say. Choose a city that keeps the same time as your home did.
          </Text>
          <Card>
            <OptionList label="Time zone" choices={choices} value={zone} onChange={selectZone} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
