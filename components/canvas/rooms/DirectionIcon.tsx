import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { Point } from '@/types/geometry';

export function DirectionIcon({ vector, size }: { vector: Point; size: number }): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${Math.atan2(vector.y, vector.x)}rad` }] }}>
      <Icon name="arrow-right-thick" size={size} />
    </View>
  );
}
