import type { CanvasAction } from './CanvasAction';

export const createGridAction: CanvasAction = ({ app, settings: { isGridVisible } }) => ({
  label: 'Grid',
  icon: 'grid',
  isChecked: isGridVisible,
  onPress: () => app.settingsStore.setState({ isGridVisible: !isGridVisible }),
});

export const createSnappingAction: CanvasAction = ({ app, settings: { isSnappingEnabled } }) => ({
  label: 'Snapping',
  icon: 'magnet',
  isChecked: isSnappingEnabled,
  onPress: () => app.settingsStore.setState({ isSnappingEnabled: !isSnappingEnabled }),
});

export const createGesturesAction: CanvasAction = ({ app }) => ({
  label: 'Gestures',
  icon: 'gesture-spread',
  onPress: () => app.settingsStore.setState({ hasSeenGestureHints: false }),
});

export const createSettingsAction: CanvasAction = ({ navigation }) => ({
  label: 'Settings',
  icon: 'cog-outline',
  onPress: () => navigation.navigate('Settings'),
});
