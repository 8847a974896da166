import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useApp, useSettings } from '@/hooks/app/useApp';

export function SnappingButton(): ReactElement {
  const { settingsStore } = useApp();
  const isEnabled = useSettings((settings) => settings.isSnappingEnabled);
  return (
    <IconButton
      icon="magnet"
      label="Snapping"
      isSelected={isEnabled}
      onPress={() => settingsStore.setState({ isSnappingEnabled: !isEnabled })}
    />
  );
}
