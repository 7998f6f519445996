import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAdapters } from '@/context/services-context';
import type { MemberStatus } from '@/domain/member';
import { useCopyText } from '@/hooks/use-copy-text';

/** Explains a lapsed or suspended membership. Without a mail app, a press copies the address. */
export function MembershipBanner({ status }: { status: MemberStatus }): ReactNode {
  const { t } = useTranslation();
  const { config, device } = useAdapters();
  const copyText = useCopyText();
  const email = config.officeEmail;

  if (status === 'active') return null;
  return (
    <Banner
      tone={status === 'lapsed' ? 'warning' : 'danger'}
      message={t(`profile.statusHelp.${status}`, { email })}
      onPress={() => void device.openUrl(`mailto:${email}`).catch(() => copyText(email))}
    />
  );
}
