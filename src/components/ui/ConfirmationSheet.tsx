import type { ReactElement } from 'react';

import { Confirmation, type ConfirmationProps } from '@/components/ui/Confirmation';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

type ConfirmationSheetProps = ConfirmationProps & Pick<SheetProps, 'isVisible' | 'title'>;

export function ConfirmationSheet({
  isVisible,
  title,
  ...confirmationProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={confirmationProps.onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
