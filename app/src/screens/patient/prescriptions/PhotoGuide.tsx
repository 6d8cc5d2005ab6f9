import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ArtDisc, Column, Detail, IconTile, Row, Text } from '../../../components';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { colors, radii, space } from '../../../theme';

const TIPS = [
  { text: 'tipLight', icon: 'sunny', tone: 'waiting' },
  { text: 'tipFlat', icon: 'document-text', tone: 'violet' },
  { text: 'tipWhole', icon: 'scan', tone: 'good' },
] as const;

export function PhotoGuide(): ReactNode {
  const { t } = useTranslation();
  const short = useShortScreen();
  const { height } = useWindowDimensions();
  return (
    <>
      <Column gap="sm" align="center" justify="center" style={styles.frame}>
        <ArtDisc picture="prescription" size={short ? 80 : Math.round(height / 5.5)} />
        <Text variant={short ? 'heading' : 'title'} centered>
          {t('prescriptions.guideTitle')}
        </Text>
        {!short && (
          <Detail variant="body" centered>
            {t('prescriptions.guideText', { pages: REQUEST_RULES.pages })}
          </Detail>
        )}
      </Column>
      <Row align="flex-start">
        {TIPS.map(({ text, icon, tone }) => (
          <Column key={text} gap="xs" align="center" grow>
            <IconTile name={icon} tone={tone} />
            <Text variant="caption" centered>
              {t(`prescriptions.${text}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radii.hero,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.softAqua,
    backgroundColor: colors.white,
  },
});
