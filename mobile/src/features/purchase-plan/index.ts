export { followStore } from './model/purchases';
export * from './ui/PlanChoices';
