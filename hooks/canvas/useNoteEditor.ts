import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { TEXT_SIZES_MM } from '@/core/tools/textSizes';
import { useApp } from '@/hooks/app/useApp';
import type { Note } from '@/types/drafting';

import { useCanvasControls } from './CanvasControls';
import { useLayerElement } from './useLayerElement';
import { useUndoOffer } from './useUndoOffer';

/** A pause in typing of this length saves the note. */
const SAVE_DELAY_MS = 1000;

interface NoteEditor {
  readonly note: Note;
  /** The neighboring standard sizes, where there are any. */
  readonly smallerSizeMm?: number;
  readonly largerSizeMm?: number;
  updateNote(changes: Partial<Note>): void;
  removeLeader(): void;
  deleteNote(): void;
}

/** Saves however the editor closes, and when the user leaves the app. A note without text is removed. */
export function useNoteEditor(original: Note): NoteEditor {
  const { library } = useApp();
  const { closePanel } = useCanvasControls();
  const offerUndo = useUndoOffer();
  const { element, saveElement } = useLayerElement(original);
  const [note, setNote] = useState(original);
  const savedNoteRef = useRef(original);

  const saveNote = useEffectEvent(() => {
    if (savedNoteRef.current === note) return;
    savedNoteRef.current = note;
    const text = note.text.trimEnd();
    saveElement(text === '' ? null : { ...note, text });
  });
  useEffect(() => {
    const timer = setTimeout(() => saveNote(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note]);
  useEffect(() => () => saveNote(), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      saveNote();
      void library.flushPendingSaves();
    });
    return () => subscription.remove();
  }, [library]);

  return {
    note,
    smallerSizeMm: TEXT_SIZES_MM.filter((sizeMm) => sizeMm < note.textSizeMm).at(-1),
    largerSizeMm: TEXT_SIZES_MM.find((sizeMm) => sizeMm > note.textSizeMm),
    updateNote: (changes) => setNote((current) => ({ ...current, ...changes })),
    removeLeader: () => setNote(({ leaderTip, ...rest }) => rest),
    deleteNote() {
      savedNoteRef.current = note;
      if (element && saveElement(null)) offerUndo('Note deleted');
      closePanel();
    },
  };
}
