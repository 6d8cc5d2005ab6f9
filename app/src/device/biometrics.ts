export interface Biometrics {}
