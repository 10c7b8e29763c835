import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Fills a screen whose subject does not exist or is not accessible. */
export function NotFoundState(
  props: Omit<EmptyStateProps, 'action'>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
