import { type Undo, UNDO_WINDOW_MS } from '../../services/account/undoableDeletes';
import { useFeedback } from '../../ui/feedback/feedback';

export function useOfferUndo(): (message: string, undo: Undo) => void {
  const { toast } = useFeedback();
  return (message, undo) => toast(message, { label: 'Undo', run: undo }, UNDO_WINDOW_MS);
}
