import { type FoodItem, helpingOf, type Portion, type WeighedHelping } from '@health/domain/food/food';
import { MAX_FOOD_NAME_LENGTH } from '@health/domain/food/foodFields';
import { readHelping, toTypedHelping } from '@health/domain/food/helpingInput';
import type { Formats } from '@health/domain/format/formats';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { getFoodSearch } from '../../../data/food/libraryQueries';
import { IconButton } from '../../../ui/Button';
import { FieldFrame } from '../../../ui/forms/FieldFrame';
import { Input } from '../../../ui/forms/Input';
import { type FieldProps, useField } from '../../../ui/forms/useValidatedForm';
import { ListGroup } from '../../../ui/ListGroup';
import { Spinner } from '../../../ui/Spinner';
import { useAccount, useUser } from '../../shell/contexts';
import { useLive } from '../../shell/useLive';
import { energyText, itemCountText, joinDetails } from '../wording';
import { type Chosen, ChosenFood } from './ChosenFood';
import { SearchResults } from './SearchResults';

type AddFood = (food: WeighedHelping, portions: readonly Portion[]) => void;

interface Props {
  autoFocus?: boolean;
  /** Shown while nothing is typed. */
  renderSuggestions?: (addFood: AddFood) => ReactNode;
}

/** Undefined for fewer than two valid rows, since each row shows its own energy. */
function formatTotal(rows: readonly Chosen[], formats: Formats): string | undefined {
  const foods = rows
    .map((row) => readHelping(row, formats))
    .flatMap((result) => (result.ok ? result.value : []));
  return foods.length < 2 ? undefined : joinDetails(itemCountText(foods.length), energyText(foods, formats));
}

/** A search box and the foods chosen with it, of which one at a time shows its amount. Validate it with `helpingsInput`. */
export function FoodPicker<Typed extends FieldValues, Valid>(
  props: FieldProps<Typed, Valid> & Props,
): ReactNode {
  const { value: chosen, error, onChange, attach } = useField<Chosen[], Typed, Valid>(props);
  const { food, ports } = useAccount();
  const { formats } = useUser();
  const search = useLive(getFoodSearch).value;
  const [text, setText] = useState('');
  const [openKey, setOpenKey] = useState<string>();
  const query = text.trim();

  const unreadable = error ? chosen.filter((one) => !readHelping(one, formats).ok) : [];
  // A refused save opens the amount that needs correcting.
  const { submitCount } = useFormState({ control: props.form.control });
  const [answeredCount, setAnsweredCount] = useState(0);
  if (unreadable[0] && answeredCount < submitCount) {
    setAnsweredCount(submitCount);
    setOpenKey(unreadable[0].key);
  }

  const getRows = (): Chosen[] => props.form.getValues(props.name) as Chosen[];

  function appendRow(row: Omit<Chosen, 'key'>): string {
    const key = ports.randomId();
    onChange([...getRows(), { ...row, key }]);
    setText('');
    return key;
  }

  const addSuggestion: AddFood = (suggestion, portions) =>
    setOpenKey(appendRow(toTypedHelping(suggestion, portions, formats)));

  /** Appends the row before querying the last amount, so that a save during the query includes the food. */
  async function addSearchResult(item: FoodItem): Promise<void> {
    const defaultAmount = toTypedHelping(helpingOf(item, item.usualAmount), item.portions, formats);
    const key = appendRow({ ...defaultAmount, origin: item.origin });
    const lastAmount = toTypedHelping(await food.offer(item), item.portions, formats);
    onChange(getRows().map((row) => (row.key === key ? { ...row, ...lastAmount } : row)));
    setOpenKey(key);
  }

  return (
    <>
      <FieldFrame
        label={props.label}
        hint={query ? undefined : (formatTotal(chosen, formats) ?? props.hint)}
        error={unreadable.length > 0 ? undefined : error}
      >
        <Input
          label="Search foods"
          icon="magnify"
          placeholder={chosen.length > 0 ? 'Add another' : 'Search foods'}
          autoFocus={props.autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_FOOD_NAME_LENGTH}
          value={text}
          onChangeText={setText}
          trailing={
            text ? <IconButton label="Clear the search" icon="close" onPress={() => setText('')} /> : null
          }
        />
      </FieldFrame>
      {query !== '' &&
        (search ? <SearchResults search={search} query={query} onChoose={addSearchResult} /> : <Spinner />)}
      {chosen.length > 0 && (
        <ListGroup>
          {[...chosen].reverse().map((one) => (
            <ChosenFood
              key={one.key}
              value={one}
              open={one.key === openKey}
              showsError={Boolean(error)}
              autoFocus
              attach={attach}
              onOpen={() => setOpenKey(one.key)}
              onChange={(typed) =>
                onChange(chosen.map((other) => (other === one ? { ...one, ...typed } : other)))
              }
              onRemove={() => onChange(chosen.filter((other) => other !== one))}
            />
          ))}
        </ListGroup>
      )}
      {query === '' && props.renderSuggestions?.(addSuggestion)}
    </>
  );
}
