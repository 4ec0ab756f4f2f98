import type { ComponentProps } from 'react';

import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface SubmitFooterProps extends ComponentProps<typeof Button> {
  errorMessage: string | null;
}

/** A form's main button, under the cause of its last failure. */
export function SubmitFooter({ errorMessage, ...buttonProps }: SubmitFooterProps) {
  return (
    <>
      <ErrorText message={errorMessage} />
      <Button {...buttonProps} />
    </>
  );
}
