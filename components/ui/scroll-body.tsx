import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useBodyProps, type RefreshHandler } from './use-body-props';

interface ScrollBodyProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** The scrolling body of a `Screen`, for content of bounded length. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const { contentContainerStyle, ...bodyProps } = useBodyProps(onRefresh);
  return (
    <ScrollView
      {...bodyProps}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: SPACING.md }]}
    >
      {children}
    </ScrollView>
  );
}
