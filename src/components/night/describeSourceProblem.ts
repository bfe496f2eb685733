import type { SourceFailure } from '../../domain/glucose/source';

interface SourceProblem {
  title: string;
  detail: string;
  /** True when only a change of the source's address or token can resolve it. */
  needsSourceEdit: boolean;
}

export function describeSourceProblem(failure: SourceFailure): SourceProblem {
  switch (failure) {
    case 'tokenRefused':
      return {
        title: 'Token refused',
        detail: 'No readings can arrive until you enter a working token.',
        needsSourceEdit: true,
      };
    case 'unreachable':
    case 'timeout':
      return {
        title: 'Can’t reach the glucose source',
        detail: 'Check this phone’s connection. It tries again every minute.',
        needsSourceEdit: false,
      };
    case 'serverError':
      return {
        title: 'The glucose source has a problem',
        detail: 'This phone tries again every minute.',
        needsSourceEdit: false,
      };
    case 'notFound':
    case 'redirected':
    case 'wrongFormat':
    case 'tooLarge':
      return {
        title: 'The source isn’t sending readings',
        detail: 'Check its address.',
        needsSourceEdit: true,
      };
  }
}
