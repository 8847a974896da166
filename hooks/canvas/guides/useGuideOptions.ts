import { useStore } from 'zustand';

import { useCanvasSession } from '@/hooks/canvas/CanvasSession';

import type { GuideOptions } from './GuideController';

export function useGuideOptions(): GuideOptions {
  return useStore(useCanvasSession().guides.store);
}
