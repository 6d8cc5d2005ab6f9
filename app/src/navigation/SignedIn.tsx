import type { Account } from '@furasira/contract/routes/me';
import { useLayoutEffect, type ReactNode } from 'react';
import { TrayNotifications } from '../components/notifications/TrayNotifications';
import { PlaceSheet } from '../components/places/PlaceSheet';
import { RecordKeeper } from '../components/records/RecordKeeper';
import { UpgradeSheet } from '../components/subscriptions/UpgradeSheet';
import { usePreferences } from '../context/preferences';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { useAccountQuery } from '../services/account';
import { AudienceStack } from './AudienceStack';

function AccountScreens({
  account: { role, language, pictureMode, profileId },
}: {
  account: Account;
}): ReactNode {
  useLayoutEffect(() => {
    usePreferences.setState({ role, language, pictureMode });
  }, [role, language, pictureMode]);

  const audience = role === 'patient' && !profileId ? 'newcomer' : role;
  return (
    <>
      <AudienceStack audience={audience} />
      <TrayNotifications />
      {(audience === 'patient' || audience === 'courier') && <PlaceSheet />}
      {audience === 'patient' && (
        <>
          <RecordKeeper />
          <UpgradeSheet />
        </>
      )}
    </>
  );
}

export function SignedIn(): ReactNode {
  const account = useAccountQuery();
  return account.data ? <AccountScreens account={account.data} /> : <LaunchScreen account={account} />;
}
