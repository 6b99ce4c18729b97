import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { AppError } from '@/lib/errors';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** Replaces the children when the data is an empty array. */
  empty?: ReactNode;
  isCompact?: boolean;
}

/** Picks the state of a data view. Cached data always wins over an error. */
export function QueryView<Data>({
  query,
  children,
  skeleton = <SkeletonRows />,
  empty,
  isCompact,
}: QueryViewProps<Data>): ReactNode {
  const connectionStatus = useConnectionStatus();
  const { data } = query;

  if (data !== undefined) {
    const isEmpty = Array.isArray(data) && data.length === 0;
    return isEmpty && empty ? empty : children(data);
  }
  const error = connectionStatus === 'offline' ? new AppError('offline') : query.error;
  if (error) {
    return <ErrorState error={error} onRetry={() => void query.refetch()} isCompact={isCompact} />;
  }
  return skeleton;
}
