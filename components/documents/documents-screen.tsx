import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreshnessLabel } from '@/components/ui/freshness-label';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, StackHeader, TabHeader } from '@/components/ui/screen';
import { useDataScope } from '@/context/data-scope-context';
import { useDocumentList } from '@/hooks/documents/use-document-list';
import { useDocumentRoutes } from '@/hooks/documents/use-document-routes';
import { useIsOnline } from '@/hooks/use-is-online';

import { DocumentList } from './document-list';

/** The member's Documents tab, or the visitor's list of public documents. */
export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isMember = useDataScope().account !== null;
  const { searchRoute } = useDocumentRoutes();
  const list = useDocumentList();
  const isOnline = useIsOnline();

  const totalCount = list.data?.length ?? 0;
  const storedCount = list.data?.filter(({ stored }) => stored).length ?? 0;
  const isUpToDate = isOnline && !list.error && totalCount > 0;
  const Header = isMember ? TabHeader : StackHeader;

  return (
    <Screen>
      <Header
        title={t(isMember ? 'documents.title' : 'documents.publicTitle')}
        subtitle={
          isUpToDate ? (
            t('documents.storedCount', { storedCount, totalCount })
          ) : (
            <FreshnessLabel query={list} align={isMember ? 'left' : 'center'} />
          )
        }
        actions={
          <IconButton
            icon="search"
            label={t('documents.search.all')}
            onPress={() => router.navigate(searchRoute)}
          />
        }
      />
      <DocumentList list={list} />
    </Screen>
  );
}
