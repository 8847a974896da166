import { useState } from 'react';

import { createSheet } from '@/core/document/createSheet';
import { getNumberedName } from '@/core/document/defaultNames';
import { getNameError, parseName } from '@/core/document/names';
import { createPaper, type Orientation, type PaperSize } from '@/core/document/papers';
import { applyTemplate, getTemplatePaperSize } from '@/core/templates/applyTemplate';
import { TEMPLATES } from '@/core/templates/templates';
import { isImperial } from '@/core/units/scale';
import { getDefaultRatio } from '@/core/units/scalePresets';
import { useApp } from '@/hooks/app/useApp';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';
import type { Paper } from '@/types/document';
import type { TemplateKind } from '@/types/templates';
import type { Units } from '@/types/units';

import { useAddSheets } from './useAddSheets';

interface BlankSheetForm {
  readonly name: string;
  /** Null for unbounded paper. */
  readonly size: PaperSize | null;
  readonly orientation: Orientation;
  readonly units: Units;
  readonly scaleRatio: number;
}

interface BlankSheetLogic {
  readonly form: BlankSheetForm;
  readonly paper: Paper | null;
  readonly nameError: string | null;
  readonly isBusy: boolean;
  updateForm(change: Partial<BlankSheetForm>): void;
  changeUnits(units: Units): void;
  submitForm(): Promise<void>;
}

export function useBlankSheetLogic(projectId: string, template?: TemplateKind): BlankSheetLogic {
  const { library, settingsStore } = useApp();
  const addSheets = useAddSheets(projectId);
  const runAction = useLibraryAction();
  const [isBusy, setIsBusy] = useState(false);
  const [form, setForm] = useState<BlankSheetForm>(() => {
    const units = settingsStore.getState().defaultUnits;
    const name = getNumberedName('Sheet', library.store.getState().sheets[projectId]);
    return {
      name,
      size: template ? getTemplatePaperSize(template, units) : null,
      orientation: template ? TEMPLATES[template].orientation : 'landscape',
      units,
      scaleRatio: getDefaultRatio(units),
    };
  });
  const { name, size, orientation, units, scaleRatio } = form;
  const paper = size && createPaper(size, orientation);

  function updateForm(change: Partial<BlankSheetForm>): void {
    setForm({ ...form, ...change });
  }

  function changeUnits(nextUnits: Units): void {
    const isSameSystem = isImperial(nextUnits) === isImperial(units);
    const hasTemplatePaper = template && size === getTemplatePaperSize(template, units);
    updateForm({
      size: hasTemplatePaper ? getTemplatePaperSize(template, nextUnits) : size,
      units: nextUnits,
      scaleRatio: isSameSystem ? scaleRatio : getDefaultRatio(nextUnits),
    });
  }

  async function submitForm(): Promise<void> {
    setIsBusy(true);
    await runAction("Couldn't add the sheet.", () => {
      const sheet = createSheet({ name: parseName('sheet', name), paper, units, scaleRatio });
      return addSheets([template ? applyTemplate(sheet, template) : sheet]);
    });
    setIsBusy(false);
  }

  const nameError = getNameError('sheet', name);
  return { form, paper, nameError, isBusy, updateForm, changeUnits, submitForm };
}
