import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { THEME_COLORS } from '../../src/theme/colors';
import { FONT_FAMILIES } from '../../src/theme/typography';

const colors = THEME_COLORS.dark;

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()}>
      {({ pressed }) => (
        <View style={[styles.button, (isSelected === true || pressed) && styles.selectedButton]}>
          <Text style={styles.buttonLabel}>{label}</Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 12, borderRadius: 14, backgroundColor: colors.surface },
  title: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { width: '100%', fontFamily: FONT_FAMILIES.regular, fontSize: 13, color: colors.text },
  button: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: 10,
    backgroundColor: colors.border,
  },
  selectedButton: { backgroundColor: colors.buttonFill },
  buttonLabel: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, color: colors.text },
});
