import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useMemberServices } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import { useShowToast } from '@/context/toast-context';
import type { SyncNotice } from '@/domain/edits';
import { useEditDescription } from '@/hooks/sync/use-edit-description';
import { useCopyText } from '@/hooks/use-copy-text';
import { useErrorMessage } from '@/hooks/use-error-message';

import { EditSummary } from './edit-summary';

function getReasonKey(reason: string): 'conflict' | 'denied' | 'refused' {
  if (reason === 'conflict') return 'conflict';
  return reason === 'permission-denied' ? 'denied' : 'refused';
}

function DroppedText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const copyText = useCopyText();
  return (
    <Row align="flex-start" style={[styles.quote, { backgroundColor: colors.raised }]}>
      <Column fill style={styles.quoteText}>
        <AppText variant="caption" color="muted">
          {t('sync.notices.yourText')}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
      <IconButton
        variant="plain"
        icon="copy-outline"
        label={t('sync.notices.copy')}
        onPress={() => copyText(text)}
      />
    </Row>
  );
}

/** A dropped edit: why it was dropped, and the member's text, so that they can enter it again. */
export function NoticeCard({ notice }: { notice: SyncNotice }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { editQueue } = useMemberServices();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { text, route } = useEditDescription(notice.edit);
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;

  function dismissNotice(): void {
    editQueue.notices
      .removeItem(notice.id)
      .catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
  }

  return (
    <Card>
      <Column gap="md">
        <EditSummary item={notice} tone="danger" />
        <AppText>{t(`sync.notices.${getReasonKey(notice.reason)}`)}</AppText>
        {text !== null && <DroppedText text={text} />}
        <Row gap="sm" wrap>
          <Button
            {...buttonProps}
            label={t('sync.notices.open')}
            onPress={() => router.navigate(route)}
          />
          <Button {...buttonProps} label={t('sync.notices.dismiss')} onPress={dismissNotice} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  quote: { borderRadius: RADIUS.tile },
  quoteText: { padding: SPACING.md, paddingRight: 0 },
  button: { flexGrow: 1 },
});
