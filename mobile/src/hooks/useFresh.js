import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Loads a query again each time its screen comes into view. */
export function useFresh(query) {
  const { refetch, isUninitialized } = query;
  useFocusEffect(
    useCallback(() => {
      if (!isUninitialized) refetch();
    }, [refetch, isUninitialized]),
  );
  return query;
}
