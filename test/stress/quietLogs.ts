// The server logs each lost reply that the run injects. Its logger keeps the console that it finds on loading.
const {error} = console;
console.error = (...line) =>
  String(line[0]).includes('"paymentsUnavailable"') || error(...line);
