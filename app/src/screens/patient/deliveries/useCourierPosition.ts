import type { CourierPosition } from '@furasira/contract/events';
import { useEffect, useState } from 'react';
import { useSocket } from '../../../context/session';
import { useLastPosition } from '../../../services/deliveries';

type Sighting = Omit<CourierPosition, 'orderId'>;

function newer(a: Sighting | undefined, b: Sighting | undefined): Sighting | undefined {
  return !a || (b && new Date(b.at) > new Date(a.at)) ? b : a;
}

/** The newest position heard on the socket or loaded over HTTP, in whichever order they arrive. */
export function useCourierPosition(orderId: string): Sighting | undefined {
  const socket = useSocket();
  const loaded = useLastPosition(orderId).data?.position;
  const [heard, setHeard] = useState<Sighting>();

  useEffect(() => {
    function onPosition(position: CourierPosition): void {
      if (position.orderId === orderId) setHeard((known) => newer(known, position));
    }
    socket?.on('courier:position', onPosition);
    return () => void socket?.off('courier:position', onPosition);
  }, [socket, orderId]);

  return newer(heard, loaded ?? undefined);
}
