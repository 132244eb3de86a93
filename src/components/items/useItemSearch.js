import { useEffect, useMemo, useRef, useState } from 'react';
import { getSearchIndex, searchItems } from '../../lib/audit/item-search';

/**
 * The item list's search. Another screen sets the route's `searchRequest`,
 * `{ query }`, to come back to a focused search field.
 */
export function useItemSearch({ checklist, navigation, searchRequest }) {
  const inputRef = useRef(null);
  const [query, setQuery] = useState('');
  const [appliedRequest, setAppliedRequest] = useState(searchRequest);
  if (searchRequest !== appliedRequest) {
    setAppliedRequest(searchRequest);
    setQuery(searchRequest?.query ?? '');
  }

  useEffect(() => {
    if (!searchRequest) return undefined;
    inputRef.current.focus();
    // A native input takes focus only once its screen is attached again.
    const unsubscribe = navigation.addListener('transitionEnd', () => {
      unsubscribe();
      if (navigation.isFocused()) inputRef.current.focus();
    });
    return unsubscribe;
  }, [navigation, searchRequest]);

  useEffect(() => {
    const idleHandle = requestIdleCallback(() => getSearchIndex(checklist));
    return () => cancelIdleCallback(idleHandle);
  }, [checklist]);

  const searchResult = useMemo(
    () => (query.trim() === '' ? null : searchItems(checklist, query)),
    [checklist, query],
  );
  return { inputRef, query, setQuery, searchResult };
}
