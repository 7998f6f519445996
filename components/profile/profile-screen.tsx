import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { HeroCard } from '@/components/ui/hero-card';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, TabHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useAppServices } from '@/context/services-context';
import { useMember } from '@/hooks/use-member';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const query = useMember();
  const member = query.data;
  return (
    <Screen>
      <TabHeader title={t('profile.title')} subtitle={<FreshnessLabel query={query} />} />
      <ScrollBody onRefresh={query.refetch}>
        {member ? (
          <HeroCard>
            <AppText variant="hero">{`${member.firstName} ${member.lastName}`}</AppText>
            <AppText color="muted">{member.memberNo}</AppText>
          </HeroCard>
        ) : (
          <QueryFallback query={query} hasHero />
        )}
        <Button
          variant="secondary"
          label={t('account.signOut')}
          onPress={() => void session.signOut()}
        />
      </ScrollBody>
    </Screen>
  );
}
