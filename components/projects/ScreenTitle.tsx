import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';

/** A project's or a folder's name, below the breadcrumb. */
export function ScreenTitle({ name }: { name: string }): ReactElement {
  const isShort = useIsShortScreen();
  return (
    <AppText role="heading" variant={isShort ? 'heading' : 'title'} numberOfLines={isShort ? 1 : 2}>
      {name}
    </AppText>
  );
}
