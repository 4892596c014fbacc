declare module 'punycode.js' {
  const punycode: {toASCII(host: string): string};
  export default punycode;
}
