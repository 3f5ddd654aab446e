import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useFeedback } from '../feedback/feedback';
import { space, useTheme } from '../theme';
import { ScreenFrame } from './ScreenFrame';

interface Props {
  /** Stays in view: the screen's main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({ footer, onRefresh, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { failed } = useFeedback();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.()
      .catch(failed)
      .finally(() => setRefreshing(false));
  }

  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: space.l, gap: space.m }}
        refreshControl={
          onRefresh && (
            <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.accent} />
          )
        }
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
