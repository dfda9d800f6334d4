import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import { responseCached, type ResponseCacheName } from '../slices/responseCache';
import type { AppDispatch, AppThunk, Session } from '../types';
import { getRequestPath, type ApiRequest, type ApiResult } from './httpClient';
import { isApiError, isOfflineError, type RequestError } from './requestError';
import { sendAuthorizedRequest, sendRequest } from './requests';

type EndpointType = 'query' | 'mutation';

export interface EndpointOptions {
  /** The persisted cache that keeps the response and serves it while offline. */
  responseCache?: ResponseCacheName;
  /**
   * The mutation changes the snapshot, so it resolves only after the next pull. The sync engine
   * must not call such an endpoint: it would wait for itself.
   */
  changesSnapshot?: boolean;
}

function sendCachedRequest(
  request: ApiRequest,
  session: Session,
  cacheName: ResponseCacheName,
): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const path = getRequestPath(request);
    const { connection, responseCache } = getState();
    const cached = responseCache[cacheName].responses.find(response => response.path === path);
    // The sync engine probes the server while offline, and invalidates every query on success.
    if (cached !== undefined && connection.isOffline) {
      return { data: cached.data };
    }
    const result = await dispatch(sendAuthorizedRequest(request, session));
    if (result.error === undefined) {
      dispatch(responseCached({ cacheName, path, data: result.data }));
    }
    return cached !== undefined && isOfflineError(result.error) ? { data: cached.data } : result;
  };
}

function executeRequest(
  request: ApiRequest,
  { responseCache, changesSnapshot }: EndpointOptions,
  endpointType: EndpointType,
): AppThunk<Promise<ApiResult>> {
  return async (dispatch, _getState, { session }) => {
    if (session === null || request.url.startsWith('/auth/')) {
      return dispatch(sendRequest(request));
    }
    const result = await dispatch(
      responseCache === undefined
        ? sendAuthorizedRequest(request, session)
        : sendCachedRequest(request, session, responseCache),
    );
    // A 403 can also mean an insufficient role. The pull determines whether the membership is lost.
    const isForbidden = isApiError(result.error) && result.error.status === 403;
    if (changesSnapshot && (result.error === undefined || isForbidden)) {
      await session.syncEngine.synchronize();
    } else if (isForbidden && endpointType === 'query') {
      session.syncEngine.synchronize();
    }
    return result;
  };
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError, EndpointOptions> = (
  request,
  { dispatch, type }: { dispatch: AppDispatch; type: EndpointType },
  options = {},
) => dispatch(executeRequest(request, options, type));
