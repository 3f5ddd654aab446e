import { type IObservableValue, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

export function BenchSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

/** Stays disabled while its work runs. */
export function BenchButton({
  label,
  disabled,
  onClick,
}: {
  label: string;
  disabled?: boolean;
  onClick: () => unknown;
}): ReactNode {
  const [busy, setBusy] = useState(false);
  function click(): void {
    setBusy(true);
    void Promise.resolve()
      .then(onClick)
      .finally(() => setBusy(false));
  }
  return (
    <button type="button" disabled={busy || disabled} onClick={click}>
      {label}
    </button>
  );
}

export const BenchToggle = observer(function BenchToggle({
  label,
  state,
}: {
  label: string;
  state: IObservableValue<boolean>;
}): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={state.get()}
        onChange={({ target }) => runInAction(() => state.set(target.checked))}
      />
      {label}
    </label>
  );
});

export function BenchNumber({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (value: number) => void;
}): ReactNode {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        defaultValue={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
    </label>
  );
}
