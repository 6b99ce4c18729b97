import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useLocationAccess } from '@/features/location/useLocationAccess';

interface LocationAccessStateProps {
  /** One sentence on what the screen needs her location for. It precedes the instruction. */
  reason?: string;
  /** `compact` replaces content; `notice` goes beside content that still works. */
  layout?: 'compact' | 'notice';
}

/** Explains a location permission problem and offers its fix. Renders nothing without one. */
export function LocationAccessState({
  reason,
  layout = 'compact',
}: LocationAccessStateProps): ReactElement | null {
  const issue = useLocationAccess();
  if (!issue) return null;

  const { title, instruction, action } = issue;
  const message = reason ? `${reason} ${instruction}` : instruction;
  if (layout === 'notice') {
    return (
      <Notice icon="location-outline" title={title} message={message} onPress={action.onPress} />
    );
  }
  return (
    <EmptyState
      icon="location-outline"
      tone="warning"
      title={title}
      message={message}
      action={action}
      isCompact
    />
  );
}
