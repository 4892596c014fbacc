/**
 * A Babel plugin that imports each function of date-fns from its own public path.
 * Metro drops no unused exports, so date-fns-tz's one import from the root brings all 300.
 */
module.exports = ({types}) => ({
  visitor: {
    ImportDeclaration(path) {
      const {source, specifiers} = path.node;
      if (
        source.value === 'date-fns' &&
        specifiers.every(specifier => types.isImportSpecifier(specifier))
      ) {
        path.replaceWithMultiple(
          specifiers.map(specifier => ({
            ...path.node,
            specifiers: [specifier],
            source: types.stringLiteral(`date-fns/${specifier.imported.name}`),
          })),
        );
      }
    },
  },
});
