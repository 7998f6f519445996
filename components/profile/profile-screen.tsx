import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, TabHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SPACING } from '@/constants/theme';
import type { Member } from '@/domain/member';
import { useProfileStatus } from '@/hooks/profile/use-profile-status';
import { useMember } from '@/hooks/use-member';

import { AchievementsSection } from './achievements-section';
import { BadgesSection } from './badges-section';
import { ContactSection } from './contact-section';
import { DoseBanners } from './dose-banners';
import { DraftsBanner, NextTournamentBanner } from './entry-banners';
import { MemberCard } from './member-card';
import { MembershipBanner } from './membership-banner';
import { SignOutSheet } from './sign-out-sheet';
import { SyncBanner } from './sync-banner';

function ProfileSections({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm">
        <MemberCard member={member} />
        <MembershipBanner status={member.status} />
        <SyncBanner />
        <DraftsBanner />
        <DoseBanners />
        <NextTournamentBanner />
      </Column>
      <ContactSection member={member} />
      <AchievementsSection
        title={t('profile.achievements.title')}
        emptyMessage={t('profile.achievements.empty')}
      />
      <BadgesSection />
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: member, error } = useMember();
  const status = useProfileStatus();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen>
      <TabHeader
        title={t('profile.title')}
        subtitle={<FreshnessLabel query={status} />}
        actions={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <ScrollBody onRefresh={status.refetch}>
        {member ? (
          <ProfileSections member={member} />
        ) : (
          <QueryFallback query={{ ...status, error }} hasHero />
        )}
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('account.signOut')}
          style={styles.signOut}
          onPress={() => setIsSigningOut(true)}
        />
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ signOut: { marginTop: SPACING.md } });
