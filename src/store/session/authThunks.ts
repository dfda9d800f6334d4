import type {
  CompanyList,
  InvitationAcceptanceInput,
  LoginInput,
  RegistrationInput,
  TokenPair,
  User,
} from '../../domain/types';
import { api } from '../api/api';
import { sendRequest } from '../api/requests';
import { employeeScopeSelected } from '../slices/activeScope';
import { signedOut } from '../slices/auth';
import { createUserStorage } from '../storage/userStorage';
import type { AppThunk } from '../types';
import { endSession, startSession } from './session';

/** Resumes the stored session without a request, or signs out. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Each download is a new file, and those of earlier runs are no longer referenced.
    services.fileDownloader.deleteDownloads().catch(console.warn);
    try {
      const [user, tokens] = await Promise.all([
        createUserStorage(services.keyValueStore).loadUser(),
        services.tokenStore.loadTokens(),
      ]);
      // The iOS keychain outlives an uninstall, so tokens without a stored user are stale.
      await dispatch(
        user !== null && tokens !== null
          ? startSession(user, tokens)
          : endSession({ hasSessionExpired: false }),
      );
    } catch (error) {
      // A read failure can be transient, so the stored session is kept for the next start.
      console.warn(error);
      dispatch(signedOut({ hasSessionExpired: false }));
    }
  };
}

/** Selects the employee scope of a user whose only membership is as an employee. */
function selectSoleEmployeeScope({ accessToken }: TokenPair): AppThunk<Promise<void>> {
  return async dispatch => {
    // After a failed request the company picker opens, which offers the same scope.
    const { data } = await dispatch(
      sendRequest<CompanyList>({ url: '/companies', params: { limit: 2 } }, { accessToken }),
    );
    const company = data?.items.length === 1 ? data.items[0] : undefined;
    if (company?.role === 'employee' && company.employeeId !== null) {
      dispatch(employeeScopeSelected({ companyId: company.id, employeeId: company.employeeId }));
    }
  };
}

function signInWithTokens(tokens: TokenPair): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { data: user, error } = await dispatch(
      sendRequest<User>({ url: '/me' }, { accessToken: tokens.accessToken }),
    );
    if (error !== undefined) {
      throw error;
    }
    await context.sessionCleanup;
    // The user row is written last: a crash must not pair these tokens with another user.
    const userStorage = createUserStorage(context.services.keyValueStore);
    await userStorage.clearUser();
    await context.services.tokenStore.saveTokens(tokens);
    await userStorage.saveUser(user);
    await dispatch(selectSoleEmployeeScope(tokens));
    await dispatch(startSession(user, tokens));
  };
}

/** Rejects with a RequestError, or with an Error when the device cannot store the session. */
export function signIn(loginInput: LoginInput): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = api.endpoints.logIn.initiate({ loginInput }, { track: false });
    await dispatch(signInWithTokens(await dispatch(request).unwrap()));
  };
}

/** Creates an account and signs in. Rejects as signIn does. */
export function register(registrationInput: RegistrationInput): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = api.endpoints.registerUser.initiate({ registrationInput }, { track: false });
    await dispatch(signInWithTokens(await dispatch(request).unwrap()));
  };
}

/** Joins the invitation's company, and signs in unless already signed in. Rejects as signIn does. */
export function acceptInvitation(
  invitationAcceptanceInput: InvitationAcceptanceInput,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    const request = api.endpoints.acceptInvitation.initiate(
      { invitationAcceptanceInput },
      { track: false },
    );
    const tokens = await dispatch(request).unwrap();
    if (session === null) {
      await dispatch(signInWithTokens(tokens));
    } else {
      // The current session continues, so the one that the acceptance created is revoked.
      dispatch(revokeTokens(tokens));
      await session.syncEngine.refresh();
    }
  };
}

function revokeTokens({ refreshToken }: TokenPair) {
  return api.endpoints.logOut.initiate({ refreshTokenInput: { refreshToken } }, { track: false });
}

/** Works offline and never rejects. Unsent entries stay stored for this user's next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    await dispatch(endSession({ hasSessionExpired: false }));
    if (session !== null) {
      dispatch(revokeTokens(session.tokens));
    }
  };
}
