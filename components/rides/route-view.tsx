import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RADIUS } from '@/constants/theme';
import { useAdapters } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import type { Route } from '@/domain/rides/route';

import { RouteSketch, type RouteSketchProps } from './route-sketch';

const NO_INSETS = { top: 0, bottom: 0 };

/** Fills its parent with the map, or with a sketch of the route if the app has no map. */
export function RouteView(props: RouteSketchProps): ReactNode {
  const { RouteMap } = useAdapters();
  const { colors, colorScheme } = useAppTheme();
  if (!RouteMap) return <RouteSketch {...props} />;
  return <RouteMap {...props} colorScheme={colorScheme} routeColor={colors.route} />;
}

/** The whole route of a finished ride, above `children`. */
export function RouteCard({ route, children }: { route: Route; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <RouteView segments={route} cameraMode="fit" isInteractive={false} insets={NO_INSETS} />
        {route.length === 0 && (
          <AppText color="muted" align="center">
            {t('rides.map.noRoute')}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADIUS.hero, overflow: 'hidden' },
  map: { aspectRatio: 1.4, justifyContent: 'center' },
});
