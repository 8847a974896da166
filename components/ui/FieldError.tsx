import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  if (!error) return null;
  return (
    <AppText role="alert" variant="caption" color="error">
      {error}
    </AppText>
  );
}
