import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Button } from '../Button';
import { useFeedback } from '../feedback/feedback';
import { Screen } from '../screen/Screen';
import type { Form } from './useValidatedForm';

interface Props<Typed extends FieldValues, Valid> {
  form: Form<Typed, Valid>;
  submitLabel?: string;
  /** While false there is nothing to save, and the button is left out. */
  canSubmit?: boolean;
  /** Saves and then navigates. If it throws, the user is told and the form stays as typed. */
  onSubmit: (values: Valid) => Promise<unknown>;
  remove?: { label: string; run: () => Promise<unknown> };
  children: ReactNode;
}

/** A form with its button above the keyboard. It asks before typed changes are thrown away. */
export function FormScreen<Typed extends FieldValues, Valid>({
  form,
  submitLabel = 'Save',
  canSubmit = true,
  onSubmit,
  remove,
  children,
}: Props<Typed, Valid>): ReactNode {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const finishing = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (finishing.current) return navigation.dispatch(data.action);
    void confirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  function finish(work: () => Promise<unknown>): Promise<unknown> {
    finishing.current = true;
    return work().finally(() => (finishing.current = false));
  }

  return (
    <Screen
      footer={canSubmit && <Button label={submitLabel} onPress={() => finish(form.handleSubmit(onSubmit))} />}
    >
      {children}
      {remove && (
        <Button
          label={remove.label}
          variant="danger"
          icon="trash-can-outline"
          onPress={() => finish(remove.run)}
        />
      )}
    </Screen>
  );
}
