import { createAction, createReducer } from '@reduxjs/toolkit';

import { isAccessEnded } from './activeScope';

/** Separate caches keep browsing through PPE files from evicting the alerts and the companies. */
export type ResponseCacheName = 'lists' | 'history';

/** In UTF-16 code units of JSON. At 3 bytes each, a cache still fits a storage row of 1 MB. */
export const MAX_RESPONSE_CACHE_LENGTH = 300_000;

interface CachedResponse {
  path: string;
  data: unknown;
  length: number;
}

/** Ordered from the most recently stored response. */
const initialState: { responses: CachedResponse[] } = { responses: [] };

export const responseCached = createAction<{
  cacheName: ResponseCacheName;
  path: string;
  data: unknown;
}>('responseCache/responseCached');

/**
 * Keeps the latest responses for offline use. RTK Query's own cache cannot, because invalidating
 * a tag deletes the entries that no screen is subscribed to.
 */
export function createResponseCacheReducer(name: ResponseCacheName) {
  return createReducer(initialState, builder => {
    builder
      .addCase(responseCached, (state, { payload: { cacheName, path, data } }) => {
        if (cacheName !== name) {
          return;
        }
        const json = JSON.stringify(data);
        const previous = state.responses.find(response => response.path === path);
        if (JSON.stringify(previous?.data) === json) {
          return;
        }
        const others = state.responses.filter(response => response !== previous);
        const length = path.length + json.length;
        const responses =
          length > MAX_RESPONSE_CACHE_LENGTH ? others : [{ path, data, length }, ...others];
        let totalLength = 0;
        state.responses = responses.filter(response => {
          totalLength += response.length;
          return totalLength <= MAX_RESPONSE_CACHE_LENGTH;
        });
      })
      .addMatcher(isAccessEnded, () => initialState);
  });
}
