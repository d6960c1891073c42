export * from './fault';
export * from './languages';
export * from './markers';
export * from './protocol';
export * from './styled-text';
export * from './words';
