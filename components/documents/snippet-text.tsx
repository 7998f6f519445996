import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { useAppTheme } from '@/context/theme-context';
import type { Snippet } from '@/domain/documents/snippet';

interface SnippetTextProps {
  snippet: Snippet;
  numberOfLines?: number;
}

export function SnippetText({ snippet, numberOfLines }: SnippetTextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <AppText color="muted" numberOfLines={numberOfLines}>
      {snippet.segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText
            key={index}
            variant="bodyStrong"
            color="warning"
            style={{ backgroundColor: colors.warningFill }}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
