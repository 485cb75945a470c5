const { readFileSync } = require('node:fs');
const path = require('node:path');

const ts = require('typescript');

const RESOLUTION_OPTIONS = { moduleResolution: ts.ModuleResolutionKind.Bundler };

function resolveImport(specifier, filePath) {
  if (!specifier.startsWith('.')) return undefined;
  const { resolvedModule } = ts.resolveModuleName(specifier, filePath, RESOLUTION_OPTIONS, ts.sys);
  return resolvedModule && path.normalize(resolvedModule.resolvedFileName);
}

function listImportedPaths(filePath) {
  const { importedFiles } = ts.preProcessFile(readFileSync(filePath, 'utf8'));
  return importedFiles.flatMap(({ fileName }) => resolveImport(fileName, filePath) ?? []);
}

/** The chain of imports from `filePath` to `targetPath`, or undefined when there is none. */
function findImportChain(filePath, targetPath, visitedPaths) {
  if (filePath === targetPath) return [filePath];
  if (visitedPaths.has(filePath)) return undefined;
  visitedPaths.add(filePath);
  for (const importedPath of listImportedPaths(filePath)) {
    const chain = findImportChain(importedPath, targetPath, visitedPaths);
    if (chain) return [filePath, ...chain];
  }
  return undefined;
}

/** Unlike `import/no-cycle`, also follows type-only imports. */
module.exports = {
  meta: { type: 'problem', messages: { cycle: 'Import cycle: {{chain}}.' } },
  create(context) {
    const visitedPaths = new Set();
    function checkImport({ source }) {
      const importedPath = source && resolveImport(source.value, context.filename);
      const chain = importedPath && findImportChain(importedPath, context.filename, visitedPaths);
      if (!chain) return;
      const data = { chain: chain.map((filePath) => path.basename(filePath)).join(' → ') };
      context.report({ node: source, messageId: 'cycle', data });
    }
    return {
      ImportDeclaration: checkImport,
      ExportNamedDeclaration: checkImport,
      ExportAllDeclaration: checkImport,
    };
  },
};
