import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';

/** Opens the PDF manager for each file that another app hands over. */
export function IncomingPdfListener(): null {
  const { services, feedback } = useApp();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      services.incomingDocuments.subscribe({
        onDocument: (file) => navigation.dispatch(StackActions.push('PdfManager', { file })),
        onError: (error) => feedback.showError(error, "Couldn't open the file."),
      }),
    [services, feedback, navigation],
  );
  return null;
}
