export type UiServices = object;
