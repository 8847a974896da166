import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useApp } from '@/hooks/app/useApp';
import { useSyncState } from '@/hooks/sync/useSyncState';
import type { SheetSummary } from '@/types/document';

import { loadThumbnailUri } from './loadThumbnailUri';

type Thumbnail =
  | { readonly status: 'loading' | 'empty' | 'failed' | 'downloading' }
  | { readonly status: 'ready'; readonly uri: string };

/** Renders only while the screen is focused. The previous version shows until the next is ready. */
export function useThumbnail(projectId: string, sheet: SheetSummary): Thumbnail {
  const app = useApp();
  const { id: sheetId, contentVersion } = sheet;
  const isAssetMissing = useSyncState(
    (state) => sheet.underlay !== null && state.missingAssetIds.has(sheet.underlay.assetId),
  );
  const [thumbnail, setThumbnail] = useState<Thumbnail>({ status: 'loading' });

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const { signal } = controller;
      void loadThumbnailUri(app, { projectId, sheetId, contentVersion }, signal)
        .then(
          (uri): Thumbnail => (uri === null ? { status: 'empty' } : { status: 'ready', uri }),
          (): Thumbnail => ({ status: isAssetMissing ? 'downloading' : 'failed' }),
        )
        .then((result) => {
          if (!signal.aborted) setThumbnail(result);
        });
      return () => controller.abort();
    }, [app, projectId, sheetId, contentVersion, isAssetMissing]),
  );

  return thumbnail;
}
