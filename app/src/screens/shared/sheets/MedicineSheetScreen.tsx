import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Hero, PendingScreen, Screen } from '../../../components';
import { familyDrawings } from '../../../components/art/families';
import { fitsBesidePicture, spokenSheet } from '../../../components/medicines/describe-medicine';
import { SheetText } from '../../../components/medicines/SheetText';
import { usePreferences } from '../../../context/preferences';
import { useSession } from '../../../context/session';
import type { ScreenProps } from '../../../hooks/navigation';
import { errorCodeOf } from '../../../services/api-error';
import { useSheet } from '../../../services/catalogue';

export function MedicineSheetScreen({ navigation, route }: ScreenProps<'MedicineSheet'>): ReactNode {
  const { t } = useTranslation();
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const query = useSheet(route.params.substanceId, usePreferences().language);
  const withdrawn = errorCodeOf(query.error) === 'not_found';
  if (!query.data || withdrawn) return <PendingScreen title={t('catalogue.sheet')} query={query} />;
  const { sheet, brands, name, family } = query.data;

  return (
    <Screen
      title={t('catalogue.sheet')}
      spoken={spokenSheet(name, sheet)}
      dock={
        signedIn ? (
          <Button
            icon="search"
            label={t('catalogue.findInPharmacy')}
            onPress={() => navigation.push('MedicineSearch', { query: name })}
          />
        ) : (
          <Button icon="log-in" label={t('catalogue.signInToOrder')} onPress={() => navigation.popToTop()} />
        )
      }
    >
      <Hero
        leading={fitsBesidePicture(name) && <ArtDisc picture={familyDrawings[family]} size={56} />}
        overline={t(`catalogue.family_${family}`)}
        title={name}
        subtitle={brands.join(', ')}
      />
      <SheetText sheet={sheet} />
    </Screen>
  );
}
