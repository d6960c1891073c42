export * from './ui/Inbox';
export * from './ui/KeptCapturesRow';
