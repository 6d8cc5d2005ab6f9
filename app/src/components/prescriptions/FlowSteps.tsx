import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Steps } from '../Steps';

const STEPS = ['photo', 'check', 'quotes', 'pay'] as const;

export function FlowSteps({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation();
  return <Steps steps={STEPS.map((name) => t(`prescriptions.${name}`))} reached={STEPS.indexOf(step) + 1} />;
}
