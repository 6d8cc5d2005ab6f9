import type { Caller } from '../../platform/caller';
import type { Services } from '../../platform/services';

export async function maySeeRequestPhoto(
  _services: Services,
  _caller: Caller,
  _fileRef: string,
): Promise<boolean> {
  return false;
}
