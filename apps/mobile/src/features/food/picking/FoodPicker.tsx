import { type FoodItem, type Portion, type WeighedHelping } from '@health/domain/food/food';
import { MAX_FOOD_NAME_LENGTH } from '@health/domain/food/foodFields';
import { readHelping, toTypedHelping } from '@health/domain/food/helpingInput';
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
import { type Chosen, ChosenFood } from './ChosenFood';
import { SearchResults } from './SearchResults';

export type ChooseHelping = (helping: WeighedHelping, portions: readonly Portion[], origin?: string) => void;

interface Props {
  autoFocus?: boolean;
  /** Shown while nothing is typed. */
  renderSuggestions?: (choose: ChooseHelping) => ReactNode;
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

  const choose: ChooseHelping = (helping, portions, origin) => {
    const key = ports.randomId();
    const current = props.form.getValues(props.name) as Chosen[];
    onChange([...current, { ...toTypedHelping(helping, portions, formats), key, origin }]);
    setOpenKey(key);
    setText('');
  };
  const chooseItem = async (item: FoodItem): Promise<void> =>
    choose(await food.offer(item), item.portions, item.origin);

  return (
    <>
      <FieldFrame
        label={props.label}
        hint={query ? undefined : props.hint}
        error={unreadable.length > 0 ? undefined : error}
      >
        <Input
          label="Search foods"
          icon="magnify"
          placeholder={chosen.length > 0 ? 'Search for another' : 'Search foods'}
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
        (search ? <SearchResults search={search} query={query} onChoose={chooseItem} /> : <Spinner />)}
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
      {query === '' && props.renderSuggestions?.(choose)}
    </>
  );
}
