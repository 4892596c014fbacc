// What React Native gives the engine on a phone.
Object.assign(globalThis, {
  global: globalThis,
  performance: {now: Date.now},
  crypto: {
    getRandomValues(bytes) {
      bytes.forEach((_, at) => (bytes[at] = Math.random() * 256));
      return bytes;
    },
  },
});
