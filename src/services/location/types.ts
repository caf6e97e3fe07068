import type { LocationFix } from '@/domain/geo/locationFix';

/** A cause that the user can remove in system settings. */
export type AccessProblem = 'permissionDenied' | 'servicesOff' | 'approximate';

export type LocationAccess = 'granted' | AccessProblem;

export type LocationFailure = AccessProblem | 'noFix';

export interface LocationService {
  /** Reads the access without prompting. */
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission prompt if access is missing and the system allows a prompt. */
  requestAccess: () => Promise<LocationAccess>;
  /** Has no timeout: the promise may never settle. */
  getCurrentFix: () => Promise<LocationFix>;
  getLastKnownFix: () => Promise<LocationFix | null>;
  /** Reports fixes, also while stationary, until the returned function is called. */
  watchFixes: (onFix: (fix: LocationFix) => void) => () => void;
  /** Opens the system settings page that is nearest to the switch for `problem`. */
  openSettings: (problem: AccessProblem) => Promise<void>;
}
