/**
 * Packages that a library imports for a feature that the app does not use.
 * Metro drops no unused code, so they are left out of the bundle by name.
 */
module.exports = [
  // The regular expressions of Firestore's pipelines.
  're2js',
  // pdf-lib's SVG, XFA forms and PDF/A metadata.
  'html-entities',
];
