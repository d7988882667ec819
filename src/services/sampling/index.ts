export * from './flow';
export * from './gas';
export * from './isokinetic';
export * from './layout';
export * from './nozzle';
export * from './section';
