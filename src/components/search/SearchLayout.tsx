import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBar, type SearchBarProps } from './SearchBar';
import { EmptyState } from '../EmptyState';

interface SearchLayoutProps extends SearchBarProps {
  resultCount: number;
  children: ReactNode;
}

/** A search bar above the results, or above a message when nothing matches. */
export function SearchLayout({ resultCount, children, ...barProps }: SearchLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { subject, query, onChangeQuery } = barProps;
  return (
    <>
      <SearchBar {...barProps} />
      {resultCount > 0 ? (
        children
      ) : (
        <EmptyState
          icon="search-outline"
          title={t(`library.noResults.${subject}`)}
          message={t('library.noResults.message', { query: query.trim() })}
          action={{
            label: t('library.noResults.action'),
            variant: 'secondary',
            onPress: () => onChangeQuery(''),
          }}
        />
      )}
    </>
  );
}
