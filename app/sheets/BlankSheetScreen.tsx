import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { OrientationControl } from '@/components/sheets/OrientationControl';
import { UnitsControl } from '@/components/sheets/UnitsControl';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormScrollView, FormSection } from '@/components/ui/FormScrollView';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { PX_PER_MM } from '@/constants/sheet';
import { PAPER_SIZES } from '@/core/document/papers';
import { TEMPLATES } from '@/core/templates/templates';
import { formatSheetLength } from '@/core/units/formatLength';
import { getScalePresets } from '@/core/units/scalePresets';
import { useBlankSheetLogic } from '@/hooks/sheets/useBlankSheetLogic';
import type { RootStackParams } from '@/types/navigation';

const PAPER_CHOICES = PAPER_SIZES.map((size) => ({ value: size, label: size.name }));

const SIZE_CHOICES = [{ value: null, label: 'Unbounded' }, ...PAPER_CHOICES];

export function BlankSheetScreen({
  route,
}: StackScreenProps<RootStackParams, 'BlankSheet'>): ReactElement {
  const { projectId, template } = route.params;
  const { form, paper, nameError, isBusy, updateForm, changeUnits, submitForm } =
    useBlankSheetLogic(projectId, template);
  const formatSide = (lengthMm: number): string =>
    formatSheetLength(lengthMm * PX_PER_MM, form.scaleRatio, form.units);
  const coverage = paper && `fits ${formatSide(paper.widthMm)} × ${formatSide(paper.heightMm)}`;
  const footer = <Button label="Create sheet" isBusy={isBusy} onPress={submitForm} />;

  return (
    <Screen>
      <ScreenHeader title={template ? TEMPLATES[template].label : 'Blank paper'} />
      <FormScrollView footer={footer}>
        <TextField
          selectTextOnFocus
          label="Sheet name"
          returnKeyType="done"
          value={form.name}
          error={nameError}
          onChangeText={(name) => updateForm({ name })}
        />
        <FormSection title="Paper">
          <ChoiceChips
            label="Paper"
            choices={template ? PAPER_CHOICES : SIZE_CHOICES}
            value={form.size}
            onChange={(size) => updateForm({ size })}
          />
          {paper && (
            <OrientationControl
              value={form.orientation}
              onChange={(orientation) => updateForm({ orientation })}
            />
          )}
        </FormSection>
        <FormSection title={coverage ? `Scale · ${coverage}` : 'Scale'}>
          <UnitsControl label="Units" value={form.units} onChange={changeUnits} />
          <ChoiceChips
            label="Scale"
            choices={getScalePresets(form.units).map(({ ratio, label }) => ({
              value: ratio,
              label,
            }))}
            value={form.scaleRatio}
            onChange={(scaleRatio) => updateForm({ scaleRatio })}
          />
        </FormSection>
      </FormScrollView>
    </Screen>
  );
}
