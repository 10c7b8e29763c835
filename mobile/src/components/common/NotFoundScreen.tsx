import type { ReactElement, ReactNode } from 'react';
import { useDashboardQuery } from '../../hooks/dashboard/useDashboardQuery';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDashboardCurrent } from '../../store/selectors';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

interface NotFoundScreenProps {
  title: string;
  /** Says that the device or location is gone. */
  children: ReactNode;
}

/** Waits for a current Dashboard, because a notification can name something that the cached one lacks. */
export function NotFoundScreen({
  title,
  children,
}: NotFoundScreenProps): ReactElement {
  const query = useDashboardQuery();
  const isCurrent = useAppSelector(selectIsDashboardCurrent);
  return (
    <Screen title={title}>
      <QueryContent query={isCurrent ? query : { ...query, data: undefined }}>
        {() => children}
      </QueryContent>
    </Screen>
  );
}
