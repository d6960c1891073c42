// A browser has every global that the app needs.
export {};
