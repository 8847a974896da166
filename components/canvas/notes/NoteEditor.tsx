import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { GestureBarrier } from '@/components/ui/GestureBarrier';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, FONT_FAMILIES, RADIUS, SPACING } from '@/constants/theme';
import { LINE_HEIGHT_EM } from '@/core/elements/note';
import { ALIGN_FRACTIONS } from '@/core/elements/primitiveBounds';
import { createNotePreviewTool } from '@/core/tools/noteTool';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useNoteEditor } from '@/hooks/canvas/useNoteEditor';
import { useNoteViewport } from '@/hooks/canvas/useNoteViewport';
import type { Note } from '@/types/drafting';

const FONT_SIZE = 16;
const LINE_HEIGHT = FONT_SIZE * LINE_HEIGHT_EM;
const FIELD_PADDING = SPACING.xs;
const BORDER_WIDTH = 1.5;
const MAX_FIELD_WIDTH = 330;
const MAX_BAR_WIDTH = 420;
const MAX_TEXT_LENGTH = 2000;

/**
 * A text field that lies on the note. The view moves the note to the top of the screen, where no
 * keyboard reaches, and moves back afterwards.
 */
export function NoteEditor({ original }: { original: Note }): ReactElement {
  const { closePanel } = useCanvasControls();
  const { note, smallerSizeMm, largerSizeMm, ...editor } = useNoteEditor(original);
  const { form, margins, barInsets } = useCanvasLayout();
  // Measured, so that the note is positioned after the canvas has followed a turn of the device.
  const [screenWidth, setScreenWidth] = useState(useWindowDimensions().width);
  const isShort = form === 'landscape';

  const width = Math.min(MAX_FIELD_WIDTH, screenWidth - 2 * SPACING.xl);
  const left = (screenWidth - width) / 2;
  const top = barInsets.top + (isShort ? 0 : 2 * SPACING.xxl);
  const inset = FIELD_PADDING + BORDER_WIDTH;
  const anchorX = left + inset + (width - 2 * inset) * ALIGN_FRACTIONS[note.align];
  useNoteViewport(note, { x: anchorX, y: top + inset + LINE_HEIGHT / 2 }, FONT_SIZE);
  useCanvasTool(useMemo(() => createNotePreviewTool(note), [note]));
  useBackButton(closePanel);

  const barWidth = Math.min(MAX_BAR_WIDTH, screenWidth - margins.left - margins.right);
  const fieldStyle = {
    left,
    top,
    width,
    height: (isShort ? 3 : 5) * LINE_HEIGHT + 2 * inset,
    textAlign: note.align,
    fontFamily: FONT_FAMILIES[note.font],
  };
  return (
    <View
      role="dialog"
      aria-label="Edit note"
      aria-modal
      onLayout={({ nativeEvent }) => setScreenWidth(nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <GestureBarrier />
      <Pressable accessible={false} onPress={closePanel} style={StyleSheet.absoluteFill} />
      <FloatingBar style={[styles.bar, { top: margins.top, width: barWidth }]}>
        <IconButton icon="trash-can-outline" label="Delete note" onPress={editor.deleteNote} />
        {note.leaderTip && (
          <IconButton
            icon="vector-polyline-remove"
            label="Remove leader"
            onPress={editor.removeLeader}
          />
        )}
        <View style={styles.sizes}>
          <IconButton
            icon="format-font-size-decrease"
            label="Smaller text"
            isDisabled={!smallerSizeMm}
            onPress={() => editor.updateNote({ textSizeMm: smallerSizeMm })}
          />
          <AppText variant="readout" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {Number(note.textSizeMm.toFixed(1))} mm
          </AppText>
          <IconButton
            icon="format-font-size-increase"
            label="Larger text"
            isDisabled={!largerSizeMm}
            onPress={() => editor.updateNote({ textSizeMm: largerSizeMm })}
          />
        </View>
        <Button variant="link" label="Done" onPress={closePanel} />
      </FloatingBar>
      <TextInput
        autoFocus
        multiline
        aria-label="Note text"
        placeholder="Write a note"
        placeholderTextColor={COLORS.textDisabled}
        keyboardAppearance="dark"
        disableFullscreenUI
        allowFontScaling={false}
        maxLength={MAX_TEXT_LENGTH}
        value={note.text}
        onChangeText={(text) => editor.updateNote({ text })}
        style={[styles.field, fieldStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', alignSelf: 'center' },
  sizes: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  field: {
    position: 'absolute',
    paddingHorizontal: FIELD_PADDING,
    paddingTop: FIELD_PADDING,
    paddingBottom: FIELD_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.sm,
    borderColor: COLORS.primary,
    outlineWidth: 0,
    backgroundColor: COLORS.exportPaper,
    color: COLORS.ink,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
});
