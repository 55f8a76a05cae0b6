/** Rewrites the two expressions that Metro implements and Jest does not. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const callee = call.get('callee');
      const [specifier, ...options] = call.node.arguments;
      if (callee.isImport()) {
        call.replaceWith(template.expression.ast`
          Promise.resolve(require(${specifier})).then((loaded) => ({ default: loaded, ...loaded }))`);
      } else if (callee.matchesPattern('require.context')) {
        call.replaceWith(template.expression.ast`
          require('expo-router/build/testing-library/require-context-ponyfill').default(
            require('node:path').resolve(__dirname, ${specifier}), ${options})`);
      }
    },
  },
});
