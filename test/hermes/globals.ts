// What React Native gives the engine on a phone.
Object.assign(globalThis, {
  global: globalThis,
  // This build has none. date-fns-tz tries it as it loads, but nothing here formats a date.
  Intl: {
    DateTimeFormat: class {
      format() {}
    },
  },
  performance: {now: Date.now},
  crypto: {
    getRandomValues(bytes) {
      bytes.forEach((_, at) => (bytes[at] = Math.random() * 256));
      return bytes;
    },
  },
});
