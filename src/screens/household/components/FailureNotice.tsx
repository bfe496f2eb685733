import { MAX_MEMBER_COUNT } from '@emberwatch/contracts';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { SAVE_FAILED_MESSAGE } from '../../../components/toast';
import type { ActionFailure } from '../hooks/useHouseholdAction';

const FAILURE_TEXTS: Record<ActionFailure, { title: string; detail?: string }> = {
  codeNotFound: {
    title: 'Code not found',
    detail: 'Check it on the other phone. Codes never use 0, O, 1 or I.',
  },
  householdFull: {
    title: 'This household is full',
    detail: `It holds ${MAX_MEMBER_COUNT} phones. Ask someone in it to remove one that is no longer used.`,
  },
  rateLimited: { title: 'Too many tries', detail: 'Wait a minute, then try again.' },
  notMember: { title: 'This phone is no longer in the household' },
  unavailable: {
    title: 'Can’t reach your household',
    detail: 'Check this phone’s connection, then try again.',
  },
  saveFailed: { title: SAVE_FAILED_MESSAGE },
};

export function FailureNotice({ failure }: { failure: ActionFailure | null }): ReactElement | null {
  return failure === null ? null : <Notice status="fail" {...FAILURE_TEXTS[failure]} />;
}
