import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppServices } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';

import type { RouteSketchProps } from './route-sketch';
import { RouteView } from './route-view';

interface LiveMapProps extends Omit<RouteSketchProps, 'segments' | 'isInteractive'> {
  isRecording: boolean;
}

export function LiveMap({ isRecording, ...mapProps }: LiveMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const route = useStore(useAppServices().recorder.liveStore, (live) => live.route);

  return (
    <>
      <RouteView segments={route} isInteractive {...mapProps} />
      {isRecording && route.length === 0 && (
        <Column align="center" justify="center" style={[styles.overlay, mapProps.insets]}>
          <Column
            gap="sm"
            align="center"
            style={[styles.hint, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <IconTile icon="locate" />
            <AppText variant="caption" color="muted" align="center">
              {t('rides.live.waitingForPosition')}
            </AppText>
          </Column>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  hint: { maxWidth: '70%', padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
});
