import type { Undo } from '../../services/account/undoableDeletes';
import { useAppNavigation } from '../shell/navigation';
import { useOfferUndo } from '../shell/useOfferUndo';

/** A form's delete button, which leaves the form and offers undo. A new record has none. */
export function useRemoval<Stored>(
  noun: string,
  stored: Stored | undefined,
  remove: (stored: Stored) => Promise<Undo>,
): { label: string; run: () => Promise<void> } | undefined {
  const navigation = useAppNavigation();
  const offerUndo = useOfferUndo();
  if (!stored) return undefined;
  return {
    label: `Delete ${noun.toLowerCase()}`,
    async run() {
      offerUndo(`${noun} deleted`, await remove(stored));
      navigation.goBack();
    },
  };
}
