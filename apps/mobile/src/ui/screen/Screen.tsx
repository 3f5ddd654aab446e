import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../theme';
import { ScreenFrame } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface Props {
  /** Stays in view: the screen's main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({ footer, onRefresh, children }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        // Lets a hardware keyboard scroll a screen that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: space.l, gap: space.m }}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
