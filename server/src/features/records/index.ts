import type { Feature } from '../../platform/feature';
import { getItem, listItems } from './read-record';
import { addItem, addVaccines, deleteItem, editItem } from './write-record';

export const records: Feature = {
  endpoints: [listItems, getItem, addItem, addVaccines, editItem, deleteItem],
};
