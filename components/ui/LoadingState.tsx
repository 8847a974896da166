import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadingStateProps {
  title: string;
  message: string;
  onCancel: () => void;
}

export function LoadingState({ title, message, onCancel }: LoadingStateProps): ReactElement {
  const spinner = <ActivityIndicator size="large" color={COLORS.link} />;
  return (
    <EmptyState icon={spinner} title={title} message={message}>
      <Button variant="link" label="Cancel" onPress={onCancel} />
    </EmptyState>
  );
}
