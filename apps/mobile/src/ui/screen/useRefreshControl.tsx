import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useFeedback } from '../feedback/feedback';
import { useTheme } from '../theme';

/** The `refreshControl` prop of a scroll view, which spins until `onRefresh` resolves. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { failed } = useFeedback();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh()
      .catch(failed)
      .finally(() => setIsRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.accent} />;
}
