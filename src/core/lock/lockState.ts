type AppStatus = 'active' | 'inactive' | 'background';

export interface LockState {
  appStatus: AppStatus;
  /** Authentication is required before the content is shown. */
  isLocked: boolean;
  /** The app has lost focus, so the content is covered even though it may not be locked. */
  isObscured: boolean;
  isAuthenticating: boolean;
  /** The user has not been prompted since the app was locked. */
  isPromptPending: boolean;
}

export type LockEvent =
  | { type: 'appStatusChanged'; appStatus: AppStatus }
  | { type: 'authenticationStarted' }
  | { type: 'authenticationEnded'; isAuthenticated: boolean };

/** The app starts locked. */
export function createLockState(appStatus: AppStatus): LockState {
  return {
    appStatus,
    isLocked: true,
    isObscured: false,
    isAuthenticating: false,
    isPromptPending: true,
  };
}

/**
 * The system prompt itself moves iOS to `inactive` and Android straight to `background`. Only a
 * user who leaves the app moves it from `inactive` to `background`.
 */
function isCausedByPrompt(state: LockState, appStatus: AppStatus): boolean {
  return state.isAuthenticating && state.appStatus === 'active' && appStatus !== 'active';
}

function applyAppStatus(state: LockState, appStatus: AppStatus): LockState {
  if (appStatus === state.appStatus) return state;
  if (isCausedByPrompt(state, appStatus)) return { ...state, appStatus };
  const nextState = { ...state, appStatus, isObscured: appStatus !== 'active' };
  return appStatus === 'background'
    ? { ...nextState, isLocked: true, isPromptPending: true }
    : nextState;
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'appStatusChanged':
      return applyAppStatus(state, event.appStatus);
    case 'authenticationStarted':
      return { ...state, isAuthenticating: true, isPromptPending: false };
    case 'authenticationEnded': {
      // A pending prompt means that the user left during this one, so its result is out of date.
      const isAccepted = event.isAuthenticated && !state.isPromptPending;
      return { ...state, isAuthenticating: false, isLocked: state.isLocked && !isAccepted };
    }
  }
}

/** True once for each return to the app, so a cancelled prompt does not reopen by itself. */
export function shouldPrompt(state: LockState): boolean {
  return state.isPromptPending && !state.isAuthenticating && state.appStatus === 'active';
}

export function isContentCovered(state: LockState): boolean {
  return state.isLocked || state.isObscured;
}
