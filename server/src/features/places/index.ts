import type { Feature } from '../../platform/feature';
import { addAddress, deleteAddress, listAddresses, replaceAddress } from './addresses';
import { getNearestDistrict } from './districts';
import { searchDistricts } from './search-districts';

export const places: Feature = {
  endpoints: [searchDistricts, getNearestDistrict, listAddresses, addAddress, replaceAddress, deleteAddress],
};
