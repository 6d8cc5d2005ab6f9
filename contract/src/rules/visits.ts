export const OPEN_VISIT_STATUSES = ['requested', 'confirmed'] as const;
export const VISIT_STATUSES = [...OPEN_VISIT_STATUSES, 'done', 'cancelled'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

const NEXT_STATUSES: Record<VisitStatus, readonly VisitStatus[]> = {
  requested: ['confirmed', 'cancelled'],
  confirmed: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

export function visitCanMove(from: VisitStatus, to: VisitStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}
