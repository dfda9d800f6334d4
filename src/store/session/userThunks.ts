import { shallowEqual } from 'react-redux';

import type { User, UserPatch } from '../../domain/types';
import { api } from '../api/api';
import { OFFLINE_ERROR } from '../api/requestError';
import { selectCurrentUser, selectLanguage } from '../selectors/scope';
import { userLoaded } from '../slices/auth';
import { createUserStorage } from '../storage/userStorage';
import type { AppThunk } from '../types';

/** Rejects for a response that is not the signed-in user, such as one that outlived its session. */
function storeUser(user: User | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const currentUser = selectCurrentUser(getState());
    if (!user || user.id !== currentUser?.id) {
      throw OFFLINE_ERROR;
    }
    if (!shallowEqual(user, currentUser)) {
      dispatch(userLoaded(user));
      await createUserStorage(services.keyValueStore).saveUser(user);
    }
  };
}

export function reloadUser(): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = api.endpoints.getCurrentUser.initiate(undefined, { track: false });
    await dispatch(storeUser(await dispatch(request).unwrap()));
  };
}

/** Needs a connection. Rejects with a RequestError. */
export function updateUser(userPatch: UserPatch): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = api.endpoints.updateCurrentUser.initiate({ userPatch }, { track: false });
    await dispatch(storeUser(await dispatch(request).unwrap()));
  };
}

/** Sets the account's locale, which the server uses for e-mail, to the language of the app. */
export function synchronizeLocale(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const locale = selectLanguage(getState(), services.deviceInfo.getLanguageTag());
    if (selectCurrentUser(getState())?.locale !== locale) {
      await dispatch(updateUser({ locale }));
    }
  };
}
