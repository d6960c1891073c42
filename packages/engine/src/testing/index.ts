export * from './stand-ins/test-engine';
