const path = require('node:path');

/** A Babel plugin that provides Metro's `require.context`, which Jest lacks. */
module.exports = function createRequireContextPlugin({ template, types }) {
  const buildContext = template.expression(
    "require('expo-router/internal/testing').requireContext(%%parameters%%)",
  );
  return {
    visitor: {
      CallExpression(call, { filename }) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        const [directory, ...options] = call.node.arguments;
        if (!types.isStringLiteral(directory)) return;
        const absoluteDirectory = types.stringLiteral(path.resolve(path.dirname(filename), directory.value));
        call.replaceWith(buildContext({ parameters: [absoluteDirectory, ...options] }));
      },
    },
  };
};
