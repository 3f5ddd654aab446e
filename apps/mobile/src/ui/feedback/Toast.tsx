import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../layout';
import { Text } from '../Text';
import { MIN_TARGET, radius, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import type { ToastAction } from './feedback';

// Clear of both the tab bar and a screen's footer button.
const LIFT = 92;

export function Toast({
  message,
  action,
  onDone,
}: {
  message: string;
  action?: ToastAction;
  onDone: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  return (
    <Row role="status" style={[styles.toast, { bottom, backgroundColor: colors.text }]}>
      <Text color="ground" grow style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            onDone();
            return action.run();
          }}
        >
          <Text variant="strong" color="accentFill">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: space.m, paddingHorizontal: space.l, pointerEvents: 'none' },
  action: { minHeight: MIN_TARGET, justifyContent: 'center', paddingHorizontal: space.l },
});
