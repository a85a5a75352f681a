export type PayslipServices = object;
