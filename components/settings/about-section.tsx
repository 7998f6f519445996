import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { ConchoMark } from '@/components/ui/concho-mark';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  url: string;
}

function LinkRow({ icon, url, ...textProps }: LinkRowProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const showToast = useShowToast();
  return (
    <ListRow
      {...textProps}
      role="link"
      leading={<Icon name={icon} color="muted" />}
      trailing={<Icon name="open-outline" size="sm" color="muted" />}
      onPress={() =>
        device.openUrl(url).catch(() => showToast(t('settings.about.openFailed'), 'danger'))
      }
    />
  );
}

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion, officeEmail, officePhone, privacyUrl, imprintUrl } = useAdapters().config;
  return (
    <Section icon="information-circle" title={t('settings.sections.about')}>
      <RowGroup>
        <LinkRow
          icon="mail-outline"
          title={t('settings.about.emailOffice')}
          subtitle={officeEmail}
          url={`mailto:${officeEmail}`}
        />
        <LinkRow
          icon="call-outline"
          title={t('settings.about.callOffice')}
          subtitle={officePhone}
          url={`tel:${officePhone.replace(/[^\d+]/g, '')}`}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('settings.about.privacy')}
          url={privacyUrl}
        />
        <LinkRow icon="business-outline" title={t('settings.about.imprint')} url={imprintUrl} />
      </RowGroup>
      <Column align="center" gap="xs" style={styles.brand}>
        <ConchoMark size={TARGET_SIZE.minimum} />
        <AppText variant="section">{t('common.appName')}</AppText>
        <AppText variant="caption" color="muted">
          {t('settings.about.version', { version: appVersion })}
        </AppText>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ brand: { paddingTop: SPACING.xl } });
