export * from './OpenShift';
export * from './shiftObstacle';
