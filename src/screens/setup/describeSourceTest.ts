import { hasFutureReadings, type ReadingBuffer } from '../../domain/glucose/mergeReadings';
import { isReadingOld } from '../../domain/glucose/readingAge';
import type { SourceFailure } from '../../domain/glucose/source';

export interface SourceMessage {
  title: string;
  detail: string;
}

export const SOURCE_FAILURE_MESSAGES: Record<SourceFailure, SourceMessage> = {
  tokenRefused: {
    title: 'Token refused',
    detail: 'Copy the read token again, and check that it is allowed to read glucose.',
  },
  unreachable: {
    title: 'Couldn’t reach the source',
    detail: 'Check the address and this phone’s internet connection.',
  },
  timeout: {
    title: 'The source took too long',
    detail: 'It didn’t answer in 10 seconds. It may be waking up, so try again in a moment.',
  },
  notFound: {
    title: 'Nothing at this address',
    detail: 'Check the end of the address. For Nightscout, use the site’s main address.',
  },
  serverError: {
    title: 'The source has a problem',
    detail: 'It answered with an error. Check that it is running, then try again.',
  },
  redirected: {
    title: 'This address leads somewhere else',
    detail: 'Open it in a browser, then paste the address where you end up.',
  },
  wrongFormat: {
    title: 'These aren’t glucose readings',
    detail:
      'The address answered with something else. For Nightscout, use the site’s main address.',
  },
  tooLarge: {
    title: 'The source sent too much',
    detail: 'Its answer is over 2 MB. Use an address that gives only recent readings.',
  },
};

/** Returns the warning for a source that answered, or null when its readings are usable. */
export function getReadingsWarning(buffer: ReadingBuffer, now: number): SourceMessage | null {
  if (hasFutureReadings(buffer, now)) {
    return {
      title: 'Readings are dated in the future',
      detail: 'They can’t be trusted. Check the time on this phone and on the one that uploads.',
    };
  }
  const newest = buffer.readings[0];
  if (!newest) {
    return {
      title: 'Connected, but no readings yet',
      detail: 'Check that the sensor is uploading. Without readings, the Stale data alert sounds.',
    };
  }
  if (isReadingOld(newest, now)) {
    return {
      title: 'Connected, but the reading is old',
      detail: 'Check that the sensor is uploading. Without new ones, the Stale data alert sounds.',
    };
  }
  return null;
}
