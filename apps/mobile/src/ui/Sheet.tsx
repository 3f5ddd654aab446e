import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

/** A panel over the bottom of the screen, shown for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + space.l;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <View style={[styles.sheet, { backgroundColor: colors.ground }]}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" grow>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView
            // Resets the scroll position when the sheet's content is replaced.
            key={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first in focus order.
  backdrop: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flex: 1 },
  sheet: { maxHeight: '88%', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  header: { padding: space.s, paddingLeft: space.l },
  content: { paddingHorizontal: space.l, gap: space.m },
});
