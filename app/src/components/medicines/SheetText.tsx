import type { ReviewedSheet } from '@furasira/contract/routes/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { tones } from '../../theme';
import { Card, Detail, Icon, Notice, Row, Text, WithSpeaker } from '../index';
import { ReviewedPill } from './MedicinePills';

export function SheetText({ sheet }: { sheet: ReviewedSheet }): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = sheet;
  const warnings = sheet.warnings.split('\n').filter((line) => line.trim());
  return (
    <>
      <Row wrap gap="sm">
        <ReviewedPill />
        <Text variant="small">{formatDate(sheet.reviewedAt)}</Text>
      </Row>
      {language !== i18n.language && <Notice tone="brand" icon="language" text={t('catalogue.frenchOnly')} />}
      <Card>
        <WithSpeaker label={t('catalogue.uses')} spoken={{ text: sheet.uses, language }}>
          <Text variant="heading">{t('catalogue.uses')}</Text>
        </WithSpeaker>
        <Text>{sheet.uses}</Text>
      </Card>
      <Card attention>
        <WithSpeaker label={t('catalogue.warnings')} spoken={{ text: sheet.warnings, language }}>
          <Text variant="heading">{t('catalogue.warnings')}</Text>
        </WithSpeaker>
        {warnings.map((warning, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <Icon name="alert-circle" size={20} color={tones.waiting.text} />
            <Text grow>{warning}</Text>
          </Row>
        ))}
      </Card>
      <Detail centered>{t('catalogue.sheetDisclaimer')}</Detail>
    </>
  );
}
