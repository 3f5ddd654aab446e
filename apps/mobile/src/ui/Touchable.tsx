import { type ReactNode, useRef, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useFeedback } from './feedback/feedback';

/** While a returned promise is pending, further taps are ignored; if it rejects, the user is told. */
export type PressHandler = () => void | Promise<unknown>;

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

export function Touchable({ label, onPress, style, children, disabled, ...props }: Props): ReactNode {
  const { failed } = useFeedback();
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const pending = useRef(false);

  function press(): void {
    if (pending.current) return;
    const work = onPress();
    if (!work) return;
    pending.current = true;
    setBusy(true);
    work.catch(failed).finally(() => {
      pending.current = false;
      setBusy(false);
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
      {...props}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}
