import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

const PHASE_APPEARANCES = {
  recording: { icon: 'radio-button-on', hintKey: 'rides.banner.open' },
  paused: { icon: 'pause-circle', hintKey: 'rides.banner.open' },
  interrupted: { icon: 'alert-circle', hintKey: 'rides.banner.resumeOrSave' },
  stopped: { icon: 'flag', hintKey: 'rides.banner.saveOrDiscard' },
} as const satisfies Record<string, { icon: IconName; hintKey: string }>;

interface RecordingLinkProps {
  phase: keyof typeof PHASE_APPEARANCES;
  /** Replaces the hint under the title. */
  detail?: string;
}

/** Leads back to the ride that is not saved yet. */
export function RecordingLink({ phase, detail }: RecordingLinkProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useAppTheme();
  const { icon, hintKey } = PHASE_APPEARANCES[phase];

  return (
    <Touchable
      onPress={() => router.navigate('/recording')}
      style={[styles.link, { backgroundColor: colors.accent }]}
    >
      <Icon name={icon} size="lg" color="onAccent" />
      <Column fill>
        <AppText variant="bodyStrong" color="onAccent">
          {t(`rides.banner.${phase}`)}
        </AppText>
        <AppText variant="caption" color="onAccent" style={styles.detail}>
          {detail ?? t(hintKey)}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  detail: { fontVariant: ['tabular-nums'] },
});
