import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { MIN_TARGET, radius, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useIsLargeText } from '../useIsLargeText';
import type { ToastAction } from './feedback';

export interface ToastProps {
  message: string;
  action?: ToastAction;
  onDismiss: () => void;
}

export const CurrentToast = createContext<ToastProps | undefined>(undefined);

function Toast({ message, action, onDismiss }: ToastProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Row
      role="status"
      gap="none"
      justify="flex-end"
      wrap={isLargeText}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Text color="ground" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            onDismiss();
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

function FocusedScreenToast(props: ToastProps): ReactNode {
  return useIsFocused() && <Toast {...props} />;
}

/** Each screen renders the toast itself, which keeps it above that screen's footer, tab bar and keyboard. */
export function ToastOutlet(): ReactNode {
  const toast = use(CurrentToast);
  const isInNavigator = use(NavigationContext) !== undefined;
  if (!toast) return null;
  return isInNavigator ? <FocusedScreenToast {...toast} /> : <Toast {...toast} />;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: space.m,
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  message: { flexGrow: 1, paddingVertical: space.m, paddingHorizontal: space.l, pointerEvents: 'none' },
  action: { minHeight: MIN_TARGET, justifyContent: 'center', paddingHorizontal: space.l },
});
