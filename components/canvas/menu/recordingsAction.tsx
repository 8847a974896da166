import { RecordingsPanel } from '@/components/recording/RecordingsPanel';

import type { CanvasAction } from './CanvasAction';

export const createRecordingsAction: CanvasAction = ({ controls }) => ({
  label: 'Recordings',
  icon: 'movie-play-outline',
  onPress: () => controls.openPanel(<RecordingsPanel />),
});
