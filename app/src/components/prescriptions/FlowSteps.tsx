import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePictureMode } from '../../context/preferences';
import { PictureSteps } from '../PictureSteps';
import { Steps } from '../Steps';

const STEPS = [
  { name: 'photo', icon: 'camera' },
  { name: 'check', icon: 'paper-plane' },
  { name: 'quotes', icon: 'pricetags' },
  { name: 'pay', icon: 'wallet' },
] as const;

export function FlowSteps({ step }: { step: (typeof STEPS)[number]['name'] }): ReactNode {
  const { t } = useTranslation();
  const reached = STEPS.findIndex(({ name }) => name === step) + 1;
  if (usePictureMode()) return <PictureSteps icons={STEPS.map(({ icon }) => icon)} reached={reached} />;
  return <Steps steps={STEPS.map(({ name }) => t(`prescriptions.${name}`))} reached={reached} />;
}
