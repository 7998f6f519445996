import type { Href } from 'expo-router';

import { useDataScope } from '@/context/data-scope-context';
import type { DocumentKind } from '@/domain/documents/document';

/** A type alias, because expo-router's params need an implicit index signature. */
export type ViewerParams = {
  id?: string;
  /** Opens the newest document of this kind, in place of `id`. */
  kind?: DocumentKind;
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
    searchRoute: isMember ? '/document-search' : '/public-document-search',
    getViewerRoute: (params) => ({ pathname: isMember ? '/document' : '/public-document', params }),
  };
}

/** Returns the route of the tournament conditions. The viewer downloads them if necessary. */
export function useConditionsRoute(): Href {
  return useDocumentRoutes().getViewerRoute({ kind: 'conditions' });
}
