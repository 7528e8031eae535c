const ZIP_JS_PATH_PATTERN = /[\\/]@zip\.js[\\/]/;

/**
 * zip.js can load a custom codec with `import(codecURI)`. Metro cannot bundle a computed specifier and hermesc rejects
 * the expression that remains. The app registers no codec, so this plugin compiles it to a rejected promise.
 */
function rejectCodecImport({ template }) {
  return {
    name: 'reject-codec-import',
    visitor: {
      Import({ parentPath: importCall }, { filename }) {
        if (ZIP_JS_PATH_PATTERN.test(filename) && importCall.get('arguments.0').isIdentifier({ name: 'codecURI' })) {
          importCall.replaceWith(template.expression.ast`Promise.reject(new Error('codecURI is not supported.'))`);
        }
      },
    },
  };
}

module.exports = rejectCodecImport;
