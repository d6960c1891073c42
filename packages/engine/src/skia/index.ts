// An entry of its own, because Skia's types bring React Native's globals with them.
export * from './skia-imaging';
