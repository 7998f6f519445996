import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import type { Horse } from '@/domain/animals';

const LINE_WIDTH = 2;

function Ancestor({
  horse,
  relation,
}: {
  horse: Horse;
  relation: 'sire' | 'dam' | 'damSire';
}): ReactNode {
  const { t } = useTranslation();
  const name = horse[relation];
  return (
    <Column fill accessible>
      <Card style={[styles.ancestor, !name && styles.unknown]}>
        <AppText variant="caption" color="muted">
          {t(`animals.pedigree.${relation}`)}
        </AppText>
        <AppText variant={name ? 'bodyStrong' : 'body'} color={name ? 'text' : 'muted'}>
          {name || t('animals.pedigree.unknown')}
        </AppText>
      </Card>
    </Column>
  );
}

/** Two of these, one above the other, form the bracket that joins sire and dam. */
function ParentBranch({ side }: { side: 'upper' | 'lower' }): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.branch, styles[side], { borderColor: colors.border }]} />;
}

export function PedigreeSection({ horse }: { horse: Horse }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Section icon="git-network" title={t('animals.pedigree.title')}>
      <Row align="stretch" style={styles.generation}>
        <ParentBranch side="upper" />
        <Ancestor horse={horse} relation="sire" />
        <View style={styles.link} />
        <Column fill />
      </Row>
      <Row align="stretch" style={styles.generation}>
        <ParentBranch side="lower" />
        <Ancestor horse={horse} relation="dam" />
        <View style={[styles.link, { backgroundColor: colors.border }]} />
        <Ancestor horse={horse} relation="damSire" />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  generation: { paddingLeft: SPACING.md },
  ancestor: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
  unknown: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  link: { alignSelf: 'center', width: SPACING.md, height: LINE_WIDTH },
  branch: { position: 'absolute', left: 0, width: SPACING.md, borderLeftWidth: LINE_WIDTH },
  upper: {
    top: '50%',
    bottom: -SPACING.sm,
    borderTopWidth: LINE_WIDTH,
    borderTopLeftRadius: SPACING.sm,
  },
  lower: {
    top: 0,
    bottom: '50%',
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: SPACING.sm,
  },
});
