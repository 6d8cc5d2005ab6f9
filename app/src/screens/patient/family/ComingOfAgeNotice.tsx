import type { Relative } from '@furasira/contract/routes/family';
import { comingOfAge, GUARDIAN_NOTICE_DAYS } from '@furasira/contract/rules/family';
import { DAY, shift } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/format';

export function ComingOfAgeNotice({
  relative: { name, birthDate, hasSignIn },
}: {
  relative: Relative;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const birthday = comingOfAge(birthDate);
  if (birthday <= now || birthday > shift(now, GUARDIAN_NOTICE_DAYS * DAY)) return null;
  const news = t('family.comingOfAge', { name, date: formatDate(birthday) });
  return <Notice icon="hourglass" text={hasSignIn ? news : `${news} ${t('family.giveSignInFirst')}`} />;
}
