import { getNumberedName } from '@/core/document/defaultNames';
import { getCopyName, parseName } from '@/core/document/names';
import { addSwatches } from '@/core/palettes/addSwatches';
import { BUILT_IN_PALETTES, type Palette } from '@/core/palettes/builtInPalettes';
import { MAX_SWATCH_COUNT } from '@/core/records/paletteRecord';
import { useAccountRecords } from '@/hooks/app/useAccountRecords';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';
import { formatCount } from '@/utils/formatCount';

type PaletteInput = Omit<Palette, 'id'> & { readonly id?: string };

interface Palettes {
  /** The account's palettes, then the built-in ones. */
  readonly palettes: readonly Palette[];
  /** The selected palette, which the other members act on. */
  readonly palette: Palette;
  readonly isBuiltIn: boolean;
  selectPalette(palette: Palette): void;
  createPalette(onCreated: (paletteId: string) => void): void;
  duplicatePalette(): Promise<void>;
  renamePalette(): void;
  deletePalette(): Promise<void>;
  addColors(colors: readonly string[]): Promise<void>;
  removeColor(color: string): Promise<void>;
}

export function usePalettes(): Palettes {
  const { library, settingsStore, feedback, services } = useApp();
  const runAction = useLibraryAction();
  const savedPalettes = useAccountRecords('palette');
  const paletteId = useSettings((settings) => settings.paletteId);
  const palettes: readonly Palette[] = [...savedPalettes, ...BUILT_IN_PALETTES];
  const palette = palettes.find((candidate) => candidate.id === paletteId) ?? palettes[0];
  const { id, name, colors } = palette;

  /** Stores and selects the palette, and resolves to its id. */
  async function storePalette(input: PaletteInput): Promise<string> {
    const record = await library.putRecord('palette', input);
    settingsStore.setState({ paletteId: record.id });
    return record.id;
  }

  const savePalette = (input: PaletteInput): Promise<void> =>
    runAction("Couldn't save the palette.", () => storePalette(input));

  function offerUndo(text: string): void {
    feedback.showMessage({
      text,
      action: { label: 'Undo', onPress: () => savePalette({ id, name, colors }) },
    });
  }

  return {
    palettes,
    palette,
    isBuiltIn: BUILT_IN_PALETTES.includes(palette),
    selectPalette: (selected) => settingsStore.setState({ paletteId: selected.id }),
    createPalette: (onCreated) =>
      feedback.requestText({
        title: 'New palette',
        label: 'Palette name',
        initialText: getNumberedName('Palette', savedPalettes),
        submitLabel: 'Create',
        onSubmit: (text) =>
          storePalette({ name: parseName('palette', text), colors: [] }).then(onCreated),
      }),
    duplicatePalette: () =>
      savePalette({
        name: getCopyName(
          'palette',
          name,
          palettes.map((other) => other.name),
        ),
        colors,
      }),
    renamePalette: () =>
      feedback.requestText({
        title: 'Rename palette',
        label: 'Palette name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => storePalette({ id, name: parseName('palette', text), colors }),
      }),
    deletePalette: () =>
      runAction("Couldn't delete the palette.", async () => {
        await library.removeRecord('palette', id);
        services.haptics.play('destructive');
        offerUndo(`Deleted “${name}”.`);
      }),
    async addColors(added) {
      const result = addSwatches(colors, added);
      if (result.overflowCount > 0) {
        const text = `A palette holds ${MAX_SWATCH_COUNT} swatches, so ${formatCount(result.overflowCount, 'color')} did not fit.`;
        feedback.showMessage({ text });
      } else if (result.colors.length === colors.length) {
        feedback.showMessage({ text: `Already in “${name}”.` });
      }
      if (result.colors.length > colors.length)
        await savePalette({ id, name, colors: result.colors });
    },
    removeColor: (color) =>
      runAction("Couldn't remove the swatch.", async () => {
        await storePalette({ id, name, colors: colors.filter((other) => other !== color) });
        offerUndo('Removed the swatch.');
      }),
  };
}
