import { useEffect, useState } from 'react';

import { getOwnerFields } from '../../domain/documents';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { DocumentOwner, DocumentOwnerKind, DocumentType } from '../../domain/types';
import { usePagedList } from '../../hooks/usePagedList';
import { documentApi } from '../../store/api/documentApi';
import { useCompanyId } from './useCompanyId';

const SEARCH_DEBOUNCE_MS = 300;

export interface DocumentFilter {
  query: string;
  type: DocumentType | 'all';
  ownerKind: DocumentOwnerKind | 'all';
  archived: boolean;
}

export const DEFAULT_FILTER: DocumentFilter = {
  query: '',
  type: 'all',
  ownerKind: 'all',
  archived: false,
};

/** Lists the documents of `owner`, or of the whole company, that match `filter`. */
export function useDocumentList(filter: DocumentFilter, owner: DocumentOwner | undefined) {
  const typedQuery = filter.query.trim().slice(0, MAX_NAME_LENGTH);
  const [query, setQuery] = useState(typedQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  const list = usePagedList(
    documentApi.useListDocumentPagesInfiniteQuery({
      companyId: useCompanyId(),
      query: query || undefined,
      type: filter.type === 'all' ? undefined : filter.type,
      ownerKind: filter.ownerKind === 'all' ? undefined : filter.ownerKind,
      archived: filter.archived,
      ...(owner && getOwnerFields(owner)),
    }),
  );
  const isFiltered =
    query !== '' || filter.type !== 'all' || filter.ownerKind !== 'all' || filter.archived;
  return { ...list, isFiltered };
}
