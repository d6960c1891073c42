// The Hermes on npm is older than the app's. This gives it what the app's Hermes, React Native and Expo have, and no more.
import './old-regexp';
import './old-text-encoder';
import 'core-js/actual/array/at';
import 'core-js/actual/array/find-last';
import 'core-js/actual/array/find-last-index';
import 'core-js/actual/array/to-reversed';
import 'core-js/actual/array/to-spliced';
import 'core-js/actual/array/with';
import 'core-js/actual/object/has-own';
import 'core-js/actual/string/at';
import 'core-js/actual/structured-clone';
import './host-globals';
