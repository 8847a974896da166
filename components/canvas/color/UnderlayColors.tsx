import { useCallback, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useApp } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { readUnderlayColors } from '@/hooks/palettes/readColors';
import type { Underlay } from '@/types/document';
import { getErrorMessage } from '@/utils/UserFacingError';

import { ColorStripRow } from './ColorStripRow';

interface UnderlayColorsProps {
  underlay: Underlay;
  onAdd: (colors: readonly string[]) => void;
}

export function UnderlayColors({ underlay, onAdd }: UnderlayColorsProps): ReactElement {
  const app = useApp();
  const colors = useAsyncValue(
    useCallback(() => readUnderlayColors(app, underlay), [app, underlay]),
  );
  if (colors.status === 'ready' && colors.value.length > 0) {
    return (
      <ColorStripRow
        label="Add underlay colors"
        colors={colors.value}
        onPress={() => onAdd(colors.value)}
      />
    );
  }
  if (colors.status === 'failed') {
    return <Notice text={getErrorMessage(colors.error, "Couldn't read the underlay.")} />;
  }
  const text =
    colors.status === 'loading' ? 'Reading the underlay…' : 'The underlay has no solid colors.';
  return <AppText color="textMuted">{text}</AppText>;
}
