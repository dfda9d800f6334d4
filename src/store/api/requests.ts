import { selectLanguage } from '../selectors/scope';
import { connectionChanged } from '../slices/connection';
import type { AppThunk, Session } from '../types';
import type { TokenPair } from './generatedApi';
import {
  sendHttpRequest,
  type ApiRequest,
  type ApiResult,
  type ConnectionOptions,
} from './httpClient';
import { isApiError, isOfflineError, isRefusal, OFFLINE_ERROR } from './requestError';

/** Performs one HTTP exchange and never rejects. */
export type Transport<Data> = (options: ConnectionOptions) => Promise<ApiResult<Data>>;

interface RequestOptions {
  accessToken?: string;
  signal?: AbortSignal;
}

/** Runs `transport` with the app's headers, and derives the offline state from its outcome. */
function runTransport<Data>(
  transport: Transport<Data>,
  { accessToken, signal }: RequestOptions,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { services: { apiBaseUrl, deviceInfo } }) => {
    const result = await transport({
      baseUrl: apiBaseUrl,
      headers: {
        'Accept-Language': selectLanguage(getState(), deviceInfo.getLanguageTag()),
        'X-Device': deviceInfo.getDeviceDescription(),
        ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      },
      signal,
    });
    if (signal?.aborted) {
      return { error: OFFLINE_ERROR };
    }
    const isOffline = isOfflineError(result.error);
    if (isOffline !== getState().connection.isOffline) {
      dispatch(connectionChanged({ isOffline }));
    }
    return result;
  };
}

export function sendRequest<Data>(request: ApiRequest, options: RequestOptions = {}) {
  return runTransport(connection => sendHttpRequest<Data>(request, connection), options);
}

function refreshTokens(session: Session): AppThunk<Promise<ApiResult<TokenPair>>> {
  return async (dispatch, _getState, { services }) => {
    const body = { refreshToken: session.tokens.refreshToken };
    const result = await dispatch(
      sendRequest<TokenPair>(
        { url: '/auth/refresh', method: 'POST', body },
        { signal: session.signal },
      ),
    );
    if (result.error !== undefined) {
      return result;
    }
    if (typeof result.data?.refreshToken !== 'string') {
      return { error: OFFLINE_ERROR };
    }
    session.tokens = result.data;
    // The stored refresh token stays valid until its successor is used, so a failed write is safe.
    await services.tokenStore.saveTokens(result.data).catch(console.warn);
    return result;
  };
}

function isUnauthorized({ error }: ApiResult): boolean {
  return isApiError(error) && error.status === 401;
}

/**
 * Runs `transport` as the user of `session`. Concurrent 401 responses share one token refresh. Only
 * a refusal by the server ends the session; any other refresh failure is reported as offline.
 * A custom `signal` must also abort when `session.signal` does.
 */
export function runAuthorizedTransport<Data>(
  transport: Transport<Data>,
  session: Session,
  signal: AbortSignal = session.signal,
): AppThunk<Promise<ApiResult<Data>>> {
  return async dispatch => {
    const sendWithCurrentToken = () =>
      dispatch(
        runTransport(transport, {
          accessToken: session.tokens.accessToken,
          signal,
        }),
      );

    const usedTokens = session.tokens;
    const result = await sendWithCurrentToken();
    if (!isUnauthorized(result)) {
      return result;
    }
    if (session.tokens === usedTokens) {
      session.tokenRefresh ??= dispatch(refreshTokens(session)).finally(() => {
        session.tokenRefresh = null;
      });
      const { error } = await session.tokenRefresh;
      if (isRefusal(error)) {
        session.expire();
        return result;
      }
      if (error !== undefined) {
        return { error: OFFLINE_ERROR };
      }
    }
    const retryResult = await sendWithCurrentToken();
    if (isUnauthorized(retryResult)) {
      session.expire();
    }
    return retryResult;
  };
}

export function sendAuthorizedRequest(request: ApiRequest, session: Session) {
  return runAuthorizedTransport<unknown>(
    connection => sendHttpRequest(request, connection),
    session,
  );
}
