import type { Href } from 'expo-router';

import { useDataScope } from '@/context/data-scope-context';

/** A type alias, because expo-router's params need an implicit index signature. */
export type ViewerParams = {
  /** A document's id, or a `DocumentKind` for the newest document of that kind. */
  id: string;
  page?: string;
  query?: string;
};

interface DocumentRoutes {
  searchRoute: Href;
  getViewerRoute(params: ViewerParams): Href;
}

/** Members and visitors share the screens, but each has its own routes and data scope. */
export function useDocumentRoutes(): DocumentRoutes {
  const isMember = useDataScope().account !== null;
  return {
    searchRoute: isMember ? '/document/search' : '/public-documents/search',
    getViewerRoute: (params) => ({
      pathname: isMember ? '/document/[id]' : '/public-documents/[id]',
      params,
    }),
  };
}

/** Returns the route of the tournament conditions. The viewer downloads them if necessary. */
export function useConditionsRoute(): Href {
  return useDocumentRoutes().getViewerRoute({ id: 'conditions' });
}
