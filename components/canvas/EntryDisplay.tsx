import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

interface EntryDisplayProps {
  label: string;
  text: string;
  /** Shown, muted, while `text` is empty. */
  placeholder: string;
  /** Takes the place of the label. */
  error: string | null;
  isCompact?: boolean;
  /** Shown beside the entry. */
  children?: ReactNode;
}

/** What has been typed on a keypad. */
export function EntryDisplay(props: EntryDisplayProps): ReactElement {
  const { label, text, placeholder, error, isCompact, children } = props;
  const isShort = useCanvasLayout().form === 'landscape' || isCompact;
  return (
    <View style={[styles.display, isShort && styles.short, error !== null && styles.invalid]}>
      <View style={styles.entry}>
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textMuted'}
        >
          {error ?? label}
        </AppText>
        <AppText
          aria-live="polite"
          variant="readout"
          color={text ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {text || placeholder}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.inset,
    backgroundColor: COLORS.inset,
  },
  short: { paddingVertical: 0 },
  invalid: { borderColor: COLORS.error },
  entry: { flex: 1 },
  value: { fontSize: 22, lineHeight: 30 },
});
