export * from './ui/InspectBlockSheet';
