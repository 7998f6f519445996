import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { Icon } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';

const THUMB_SIZE = 22;

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A setting that is on or off. The whole row is the target, so that it works in gloves. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme();
  const track = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.raised, borderColor: colors.muted };
  const thumb = { backgroundColor: isOn ? colors.onAccent : colors.muted };

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Column align={isOn ? 'flex-end' : 'flex-start'} style={[styles.track, track]}>
          <View style={[styles.thumb, thumb]}>
            {isOn && <Icon name="checkmark" size="xs" color="accent" />}
          </View>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, borderWidth: 1, borderRadius: RADIUS.pill, padding: SPACING.xs - 1 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
