import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useShallow } from 'zustand/react/shallow';

import { Panel } from '@/components/canvas/Panel';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useLayerActions } from '@/hooks/canvas/useLayerActions';

import { LayerRow } from './LayerRow';
import { UnderlayRow } from './UnderlayRow';

function renderRow({ item }: { item: string }): ReactElement {
  return <LayerRow layerId={item} />;
}

export function LayersPanel(): ReactElement {
  const layerIdsFromTop = useCanvasState(
    useShallow(({ sheet }) => sheet.layers.map(({ id }) => id).reverse()),
  );
  const underlay = useCanvasState(({ sheet }) => sheet.underlay);
  const { addLayer, moveLayer } = useLayerActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Panel
      title="Layers"
      scrollRef={scrollRef}
      actions={<IconButton icon="plus" label="Add layer" onPress={addLayer} />}
    >
      <View role="list" style={styles.list}>
        <Sortable.Grid
          customHandle
          columns={1}
          data={layerIdsFromTop}
          renderItem={renderRow}
          scrollableRef={scrollRef}
          overDrag="vertical"
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) moveLayer(key, layerIdsFromTop.length - 1 - toIndex);
          }}
        />
        {underlay && <UnderlayRow underlay={underlay} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.sm } });
