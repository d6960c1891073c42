export * from './lib/affected';
export * from './ui/EntryList';
export * from './ui/EntrySheet';
export * from './ui/GlossaryReview';
