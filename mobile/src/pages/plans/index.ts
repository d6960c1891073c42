export * from './ui/PlansPage';
