import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '../feedback/Toast';
import { Stack } from '../layout';
import { space, useTheme } from '../theme';

/** Keeps content clear of the system bars, and the footer above the keyboard. */
export function ScreenFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderShownContext) ? use(HeaderHeightContext) : undefined;
  const paddingTop = headerHeight === undefined ? insets.top : 0;
  const paddingBottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <View style={[styles.fill, { backgroundColor: colors.ground, paddingTop, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
        <View style={styles.fill}>
          {children}
          <ToastOutlet />
        </View>
        {footer ? (
          <Stack gap="s" style={[styles.footer, { borderColor: colors.divider }]}>
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, borderTopWidth: StyleSheet.hairlineWidth },
});
