import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

/** The active tool's name, which its icon button does not show. */
export const ToolLabelContext = createContext('');

interface ToolOptionsProps {
  /** With less room beside its group's buttons, the row moves to a line of its own. */
  minWidth?: number;
  children: ReactNode;
}

/** One row of the active tool's controls. */
export function ToolOptions({ minWidth = 300, children }: ToolOptionsProps): ReactElement {
  return <View style={[styles.row, { flexBasis: minWidth }]}>{children}</View>;
}

/** Names the active tool, and says in one sentence how to use it. `children` are buttons after it. */
export function ToolHint({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const toolLabel = useContext(ToolLabelContext);
  return (
    <ToolOptions minWidth={200}>
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        <AppText variant="caption">{toolLabel}: </AppText>
        {text}
      </AppText>
      {children}
    </ToolOptions>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE + 2 * SPACING.xs,
    padding: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hint: { flex: 1, paddingHorizontal: SPACING.sm },
});
