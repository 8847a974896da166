import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/app/useApp';

import { useCanvasControls } from './CanvasControls';

/** While `discardWarning` is not null, closing the panel or leaving the sheet shows it and asks. */
export function useDiscardWarning(discardWarning: string | null): void {
  const navigation = useAppNavigation();
  const { store, confirmDiscard } = useCanvasControls();

  useEffect(() => {
    store.setState({ discardWarning });
    return () => store.setState({ discardWarning: null });
  }, [store, discardWarning]);

  usePreventRemove(discardWarning !== null, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
