import { useCallback, type ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import type { AccountRecord } from '@/core/records/accountRecord';
import { createCustomStencil } from '@/core/stencils/customStencil';
import { formatStencilSize } from '@/core/stencils/formatStencilSize';
import { useApp } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useSavedDrawingActions } from '@/hooks/app/useSavedDrawingActions';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import type { Stencil } from '@/types/stencils';

import { StencilTile } from './StencilTile';

interface CustomStencilTileProps {
  record: AccountRecord<'stencil'>;
  onPress: (stencil: Stencil) => void;
}

export function CustomStencilTile({ record, onPress }: CustomStencilTileProps): ReactElement {
  const { library } = useApp();
  const units = useCanvasState((state) => state.sheet.units);
  const { renameDrawing, deleteDrawing } = useSavedDrawingActions('stencil');
  const result = useAsyncValue(
    useCallback(
      async () =>
        createCustomStencil(record.name, await library.loadRecordContent('stencil', record.id)),
      [library, record],
    ),
  );
  const stencil = result.status === 'ready' ? result.value : null;
  const status = result.status === 'failed' ? "Couldn't be read" : 'Loading…';
  return (
    <StencilTile
      name={record.name}
      caption={stencil ? formatStencilSize(stencil.artwork, units) : status}
      stencil={stencil}
      onPress={onPress}
    >
      <ActionMenu
        icon="dots-horizontal"
        label={`Actions for ${record.name}`}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => renameDrawing(record) },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => deleteDrawing(record),
          },
        ]}
      />
    </StencilTile>
  );
}
