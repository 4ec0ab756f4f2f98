import { useState, type ReactNode } from 'react';

import { createSignInDraft, SignInDraftContext } from './useSignInDraft';

/** Keeps what was typed in Sign in and Create account, in memory only, because phones are shared. */
export function SignInDraftProvider({ children }: { children: ReactNode }) {
  const [draft] = useState(createSignInDraft);
  return <SignInDraftContext value={draft}>{children}</SignInDraftContext>;
}
