import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device';
import { i18n } from '../../i18n';

export interface PositionSharing {
  refused: boolean;
  askAgain: () => Promise<void>;
}

/** Follows the phone exactly while a parcel is carried. `carrying` is undefined until that is known. */
export function usePositionSharing(carrying: boolean | undefined): PositionSharing {
  const { backgroundLocation } = useDevice();

  async function follow(): Promise<boolean> {
    if (!carrying) return backgroundLocation.stop().then(() => false);
    const notice = { title: i18n.t('deliveries.sharingTitle'), body: i18n.t('deliveries.sharing') };
    return backgroundLocation.start(notice).catch(() => false);
  }

  const { data: following, refetch } = useQuery({
    queryKey: ['following the phone', carrying],
    queryFn: follow,
    enabled: carrying !== undefined,
    networkMode: 'always',
    // Android's permission dialog takes the focus, so trying again on focus would ask without end.
    staleTime: 'static',
    gcTime: 0,
  });

  return {
    refused: carrying === true && following === false,
    async askAgain() {
      if (!(await refetch()).data) await backgroundLocation.openSettings?.();
    },
  };
}
