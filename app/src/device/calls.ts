export interface Calls {}
