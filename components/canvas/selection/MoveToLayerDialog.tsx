import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useUndoOffer } from '@/hooks/canvas/useUndoOffer';
import type { Layer } from '@/types/document';

interface MoveToLayerDialogProps {
  currentLayerId: string;
  onChoose: (layerId: string) => void;
  onChooseNew: () => void;
  onClose: () => void;
}

/** Why the selection cannot move to `layer`, or null when it can. */
function getRefusal(layer: Layer, currentLayerId: string): string | null {
  if (layer.id === currentLayerId) return 'Current';
  if (layer.locked) return 'Locked';
  return layer.visible ? null : 'Hidden';
}

export function MoveToLayerDialog(props: MoveToLayerDialogProps): ReactElement {
  const { currentLayerId, onChoose, onChooseNew, onClose } = props;
  const layers = useCanvasState((state) => state.sheet.layers);
  const offerUndo = useUndoOffer();

  function chooseLayer({ id, name }: Layer): void {
    onClose();
    onChoose(id);
    offerUndo(`Moved to “${name}”.`);
  }

  function chooseNewLayer(): void {
    onClose();
    onChooseNew();
    offerUndo('Moved to a new layer.');
  }

  return (
    <AppDialog
      title="Move to layer"
      onDismiss={onClose}
      actions={<Button variant="link" label="Cancel" onPress={onClose} />}
    >
      <Touchable aria-label="New layer" onPress={chooseNewLayer} style={styles.row}>
        <Icon name="plus" color="link" />
        <AppText color="link">New layer</AppText>
      </Touchable>
      {[...layers].reverse().map((layer) => {
        const refusal = getRefusal(layer, currentLayerId);
        return (
          <Touchable
            key={layer.id}
            aria-label={layer.name}
            disabled={refusal !== null}
            onPress={() => chooseLayer(layer)}
            style={styles.row}
          >
            <Icon name="layers-outline" color="textMuted" />
            <AppText numberOfLines={1} style={styles.name}>
              {layer.name}
            </AppText>
            <AppText variant="caption">{refusal}</AppText>
          </Touchable>
        );
      })}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
