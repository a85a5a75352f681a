export type TripServices = object;
