export * from './ui/OnboardingPage';
