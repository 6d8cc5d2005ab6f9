import type { Form } from '@furasira/contract/rules/medicines';
import type { ReactNode } from 'react';
import { ArtDisc } from '../art/Art';
import { formDrawings } from '../art/forms';

export function FormPicture({ form, size = 56 }: { form: Form; size?: number }): ReactNode {
  return <ArtDisc picture={formDrawings[form] ?? 'medicines'} size={size} />;
}
