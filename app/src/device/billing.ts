export interface Billing {}
